import { PNG } from 'pngjs';
import { Seed } from '../test/data/seed';
import { expect, NOW, test } from './support/app';
import { exportedCard, readText, sharpestStep, thumbnail } from './support/cards';
import { setTextScale } from './support/layout';

const withStreak = (seed, journey) => seed.habits(journey, ['Walk'], { days: 12 });
const SMOOTH = 8;

function expectEmptyMargins(image, { top, bottom, side }) {
  const { width, height } = image;
  const strips = [
    { bottom: top },
    { top: height - bottom, bottom: height },
    { right: side, bottom: height },
    { left: width - side, bottom: height },
  ];
  expect(Math.max(...strips.map((strip) => sharpestStep(image, strip)))).toBeLessThan(SMOOTH);
}

test('check 10 and K1: the image shows the live count and level, and no label', async ({ app }) => {
  await app.openJourney({ days: 30.5, label: 'Samantha' });
  await app.press('Share');
  const hidden = await readText(await exportedCard(app, 'Share'));
  expect(hidden).toMatch(/The Freedom[\s\S]*30 days/);
  expect(hidden).not.toContain('Samantha');
  await app.role('switch', 'Show label').click();
  expect(await readText(await exportedCard(app))).toContain('Samantha');

  await app.press('Back', 'Reset start');
  await app.confirm('Reset');
  await app.press('Share');
  await expect(app.role('switch', 'Show label')).not.toBeChecked();
  const afterReset = await readText(await exportedCard(app));
  expect(afterReset).toMatch(/[0O] days/);
  expect(afterReset).not.toMatch(/Freedom|First Step|Samantha/);
});

for (const [ratio, textScale] of [
  [1, 2],
  [2, 1],
  [2.75, 1],
  [3, 2],
]) {
  test.describe(`at pixel ratio ${ratio}`, () => {
    test.use({ deviceScaleFactor: ratio });

    test(`K2: at ${textScale * 100}% text the file is exact, edgeless and like the preview`, async ({
      app,
      page,
    }) => {
      await setTextScale(page, textScale);
      await app.openJourney({ days: 30.5 });
      await app.press('Share');
      for (const height of [1080, 1920]) {
        if (height === 1920) await app.press('Story');
        const { image } = await exportedCard(app);
        expect([image.width, image.height]).toEqual([1080, height]);
        expect(sharpestStep(image, { bottom: height })).toBeGreaterThan(150);
        expectEmptyMargins(image, { top: 20, bottom: 20, side: 20 });

        await page.clock.fastForward(5000);
        const preview = thumbnail(PNG.sync.read(await app.id('card-preview').screenshot()));
        const gaps = thumbnail(image).map((value, cell) => Math.abs(value - preview[cell]));
        expect(Math.max(...gaps)).toBeLessThan(20);
      }
    });
  });
}

test('two journeys that differ only in private words give the same file, in any theme', async ({
  app,
  page,
}) => {
  const seed = new Seed(NOW);
  for (const [label, relationType] of [
    ['Sam', 'ex'],
    ['Wolfgang 😀', 'family'],
  ]) {
    const journey = seed.journey({ days: 30.5, label, relationType });
    seed.habits(journey, [`Avoid ${label}`], { days: 12 });
    seed.entry(journey, { body: `Dear ${label}` });
  }
  await app.open(seed);
  const exportAll = async () => {
    const files = [];
    await app.press('Share');
    for (const design of ['Ring', 'Path', 'Streak']) {
      await app.press(design);
      const { name, bytes } = await exportedCard(app);
      files.push(name + bytes.toString('base64'));
    }
    return files;
  };
  const first = await exportAll();
  await page.emulateMedia({ colorScheme: 'dark' });
  await app.press('Back', 'Back', /^Sam/);
  expect((await exportAll()).map((file, index) => file === first[index])).toEqual([
    true,
    true,
    true,
  ]);
  expect(new Set(first).size).toBe(3);
});

test('the longest label and caption stay inside the safe area of every design', async ({ app }) => {
  await app.openJourney({ days: 10_000, label: '我😀'.repeat(20) }, withStreak);
  await app.press('Share', 'My own line');
  await app.role('switch', 'Show label').click();
  await app.field('Your line').fill('w'.repeat(82));
  await expect(app.text('2 characters over the limit of 80')).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();
  await app.field('Your line').fill('A little further along '.repeat(4).slice(0, 80));
  for (const design of ['Ring', 'Path', 'Streak']) {
    await app.press(design, 'Square');
    expectEmptyMargins((await exportedCard(app)).image, { top: 30, bottom: 30, side: 40 });
    await app.press('Story');
    expectEmptyMargins((await exportedCard(app)).image, { top: 250, bottom: 340, side: 40 });
  }
});

test('size, design and palette are remembered; a lost streak falls back to the ring', async ({
  app,
}) => {
  await app.openJourney({ days: 400 }, withStreak);
  await app.press('Share', 'Story', 'Streak', 'Dawn', 'My own line');
  await app.field('Your line').fill('Only for now');
  await app.relaunch();
  await app.press('Share');
  for (const name of ['Story', 'Streak', 'Dawn']) {
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'true');
  }
  expect(JSON.stringify(await app.stored())).not.toContain('Only for now');
  await app.relaunch(NOW + 3 * 86_400_000);
  await app.press('Share');
  await expect(app.button('Ring')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.button('Streak')).toHaveCount(0);
});

test("the browser's share sheet gets one file for a double tap, and a failure is reported", async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => {
      window.shared.push(files[0].name);
      throw new DOMException('', window.shared.length === 1 ? 'AbortError' : 'DataError');
    };
  });
  await app.openJourney({ days: 30.5 });
  await app.press('Share');
  await app.button('Share').dblclick();
  await expect.poll(() => page.evaluate(() => window.shared)).toEqual(['day-30-square.png']);
  await expect(app.button('Share')).toHaveAttribute('aria-busy', 'false');
  await expect(app.role('alert')).toHaveCount(0);
  await app.press('Share');
  await expect(app.text("Couldn't share the card, try again")).toBeVisible();
});
