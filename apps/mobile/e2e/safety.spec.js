import { Seed } from '../test/data/seed';
import { App, expect, NOW, test } from './support/app';

test('a full browser store gives the toast and keeps the text', async ({ app, page }) => {
  await app.openJourney();
  await app.press('Journal', 'New entry');
  await page.evaluate(() => {
    for (let size = 2 ** 22, count = 0; size >= 1;) {
      try {
        localStorage.setItem(`filler${count++}`, 'x'.repeat(size));
      } catch {
        size /= 2;
      }
    }
  });
  await app.field('Entry').fill('Worth keeping');
  await expect(app.text("Couldn't save, try again")).toBeVisible();
  await app.press('Back');
  await app.confirm('Stay');
  await expect(app.field('Entry')).toHaveValue('Worth keeping');
  await page.evaluate(() => localStorage.removeItem('filler0'));
  await app.press('Back');
  await expect(app.button(/Worth keeping/)).toBeVisible();
});

test("two tabs never overwrite each other's ticks or words", async ({ app, context }) => {
  await app.openJourney({}, (seed, journey) => {
    seed.habits(journey, ['A', 'B']);
    seed.entry(journey, { body: 'Start' });
  });
  const other = new App(await context.newPage());
  await other.page.goto('/');
  await expect(other.habit('B')).toBeVisible();
  await Promise.all([app.habit('A').click(), other.habit('B').click()]);
  for (const tab of [app, other]) {
    await expect(tab.text('2 of 2')).toBeVisible();
    await tab.press('Journal', /Start/);
  }
  await app.field('Entry').fill('From one tab');
  await app.press('Back');
  await other.field('Entry').fill('From the other');
  await other.press('Back');
  await expect(app.button(/From /)).toContainText(['From the other', 'From one tab']);
});

test('a damaged value is named, and the rest opens', async ({ app }) => {
  const seed = new Seed(NOW);
  const { id } = seed.journey({ days: 8 });
  seed.values[`nc:habits:${id}`] = '{"v":1,"data":{"hab';
  await app.open(seed);
  await expect(app.role('alert')).toContainText("Couldn't read your habits");
  await expect(app.id('level')).toHaveText('The Silence');
  await app.press('Dismiss', 'Go outside');
  await expect(app.habit('Go outside')).toBeVisible();
  expect(Object.values(await app.stored('nc:aside:'))).toEqual(['{"v":1,"data":{"hab']);
});

test('D6: the habits fail to read on opening, and the streak is whole on the next', async ({
  app,
  page,
}) => {
  await app.openJourney({ days: 400 }, (seed, journey) =>
    seed.habits(journey, ['A'], { days: 39, done: () => true }),
  );
  await page.addInitScript(() => {
    const getItem = Storage.prototype.getItem;
    Storage.prototype.getItem = function (key) {
      if (key.startsWith('nc:habits') && !sessionStorage.failed)
        throw new Error((sessionStorage.failed = 'Once'));
      return getItem.call(this, key);
    };
  });
  await app.relaunch(NOW + 86_400_000);
  await expect(app.role('alert')).toContainText('Nothing was erased');
  await expect(app.id('streak')).toHaveCount(0);
  await app.relaunch();
  await expect(app.id('streak')).toHaveText('40-day streak');
});

test('a link to something missing leads back into the app', async ({ app, page }) => {
  const { id } = await app.openJourney();
  for (const [path, thing, next] of [
    ['/journeys/nope/share', 'journey', 'Your journeys'],
    [`/journeys/${id}/journal/nope`, 'entry', 'Journal'],
    [`/journeys/${id}/habits/nope`, 'habit', 'Habits'],
    [`/journeys/${id}/photos/2026-02-31`, 'photo', 'Photos'],
    [`/journeys/${id}/photos/2026-02-01`, 'photo', 'Photos'],
    [`/journeys/${id}/photos/camera?date=soon`, 'photo', 'Photos'],
    ['/_sitemap', 'page', 'Your journeys'],
  ]) {
    await page.goto(path);
    await expect(app.text(`This ${thing} isn't here`)).toBeVisible();
    await app.press(/^Go to /);
    await expect(app.role('heading', next)).toBeVisible();
  }
});

test('a render error offers a retry and wipes nothing', async ({ app, page }) => {
  await app.openJourney({ days: 8 });
  await app.settled();
  const before = await app.stored();
  await page.evaluate(() => {
    window.realParse = Date.parse;
    Date.parse = () => {
      throw new Error('Broken on purpose');
    };
  });
  await expect(app.text('Something went wrong')).toBeVisible();
  await page.evaluate(() => void (Date.parse = window.realParse));
  await app.press('Try again');
  await expect(app.id('level')).toHaveText('The Silence');
  expect(await app.stored()).toEqual(before);
});

test('it keeps working when the connection drops', async ({ app, page, context }) => {
  const lastFile = page.waitForEvent('requestfinished', (request) =>
    /html2canvas/.test(request.url()),
  );
  await app.openJourney();
  await lastFile;
  await expect(page.locator('canvas')).toBeVisible();
  await context.setOffline(true);
  await app.reachLetter();
  await app.press('Skip', 'Done', 'Share');
  await app.press('Save');
  await expect(app.text('Card downloaded')).toBeVisible();
});

test('the second half of a double tap never lands on what the first half opened', async ({
  app,
  page,
}) => {
  await app.openJourney();
  async function doubleTapOnto(name, next) {
    await app.press(name);
    await next.hover();
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
  }
  await doubleTapOnto('I feel the urge', app.button('Next'));
  await expect(app.text('Step 1 of 4')).toBeVisible();
  await app.press('Back');
  await app.confirm('Leave');
  await app.press('Edit journey');
  await doubleTapOnto('Delete', app.role('dialog').getByRole('button', { name: 'Delete' }));
  await app.confirm('Cancel');
  expect(await app.records('journeys')).toHaveLength(1);
});

test("the browser's back closes a sheet, and its note is kept until Cancel", async ({
  app,
  page,
}) => {
  await app.openJourney();
  await app.press('Back', /^Sam/, 'Reset start');
  await app.field('Note').fill('Half a thought');
  await page.evaluate(() => history.back());
  await app.press('Reset start');
  await expect(app.field('Note')).toHaveValue('Half a thought');
  await app.confirm('Cancel');
  await app.press('Reset start');
  await expect(app.field('Note')).toHaveValue('');
});
