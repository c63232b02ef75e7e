import { Seed } from '../test/data/seed';
import { expect, NOW, test } from './support/app';

test('check 1: a new user starts a journey, sees it count, and finds it again', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.press('Next', 'Next', 'Start a journey');
  await app.field('Label').fill('Sam');
  await app.press('Save');
  await expect(app.id('counter')).toHaveText(/^0d 0h 0m \d+s$/);
  await expect(app.id('level')).toHaveText('Day 0');
  const first = await app.id('counter').textContent();
  await expect(app.id('counter')).not.toHaveText(first);

  await app.press('Back');
  await expect(app.button(/^Sam .* 0 days/)).toBeVisible();
  await app.relaunch();
  await expect(app.role('heading', 'Sam')).toBeVisible();
  await app.press('Back');
  await expect(app.role('heading', 'Your journeys')).toBeVisible();
  await expect(app.button(/^Sam/)).toHaveCount(1);
});

test('check 3: a future start blocks Save', async ({ app }) => {
  await app.open();
  await expect(app.text('No journeys yet')).toBeVisible();
  await app.press('New journey');
  await app.field('Label').fill('Sam');
  await app.field('Start date').fill('2026-06-18');
  await expect(app.text("Start can't be in the future")).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Start date').fill('2026-06-16');
  await app.button('Save').dblclick();
  await expect(app.id('counter')).toHaveText(/^1d 0h/);
  expect(await app.records('journeys')).toHaveLength(1);
});

test('a label is required, limited by code points, and shown as text', async ({ app }) => {
  await app.open(undefined, '/journeys/new');
  await app.press('Save');
  await expect(app.text('Enter a name, an initial or any word')).toBeVisible();
  await app.field('Label').fill('😀'.repeat(43));
  await expect(app.text('3 characters over the limit of 40')).toBeVisible();
  await app.field('Label').fill('  <b>سام</b> 😀 ');
  await app.press('Save');
  await expect(app.role('heading', '<b>سام</b> 😀')).toBeVisible();
});

test('a failed save keeps the form, and leaving it asks first', async ({ app }) => {
  await app.open(undefined, '/journeys/new');
  await app.field('Label').fill('Sam');
  await app.failWrites();
  await app.press('Save');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await app.press('Back');
  await app.confirm('Stay');
  await expect(app.field('Label')).toHaveValue('Sam');
  await app.failWrites(null);
  await app.press('Save');
  await expect(app.id('counter')).toBeVisible();
});

test.describe('in São Paulo', () => {
  test.use({ timezoneId: 'America/Sao_Paulo' });

  test('C3: a late start keeps its date through edits', async ({ app }) => {
    await app.open(undefined, '/journeys/new');
    await app.field('Label').fill('Sam');
    await app.field('Start date').fill('2024-07-10');
    await app.field('Start time').fill('22:00');
    await app.press('Save', 'Edit journey');
    await expect(app.field('Start date')).toHaveValue('2024-07-10');
    await app.press('Save');
    await expect(app.id('counter')).toBeVisible();
    expect(await app.records('journeys')).toMatchObject([{ startAt: '2024-07-11T01:00:00.000Z' }]);
  });
});

test('an archived journey goes quiet, and comes back with its time', async ({ app }) => {
  await app.openJourney({ days: 2 });
  await app.press('Edit journey', 'Archive');
  await expect(app.text('Archived (1)')).toBeVisible();
  await app.relaunch(NOW + 6 * 86_400_000);
  await app.press(/^Sam Archived/, 'Restore');
  await expect(app.id('level')).toHaveText('The Silence');
  await app.press('Back');
  await expect(app.button(/^Sam .* 8 days/)).toBeVisible();
});

test('a 21st journey is refused with the reason', async ({ app }) => {
  const seed = new Seed(NOW);
  for (let count = 0; count < 20; count++) seed.journey({ archived: true });
  await app.open(seed);
  await app.press('New journey');
  await expect(app.role('alert')).toContainText('up to 20 journeys');
});

test('archiving keeps edits, and a long unbroken label leaves the header whole', async ({
  app,
}) => {
  await app.openJourney();
  await app.press('Edit journey');
  await app.field('Label').fill('W'.repeat(40));
  await app.press('Archive', /^W{40}/);
  await expect(app.button('Edit journey')).toBeInViewport({ ratio: 1 });
});

test("the browser's back never returns to onboarding", async ({ app, page }) => {
  await page.goto('/');
  await app.press('Next', 'Next', 'Start a journey');
  await app.field('Label').fill('Sam');
  await app.press('Save');
  await expect(app.id('counter')).toBeVisible();
  await page.goBack();
  await expect(app.button(/^Sam/)).toBeVisible();
});
