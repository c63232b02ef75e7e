// Regenerates the README's pictures from the built app.
import { DAY_ZERO, MILESTONES, nextMilestone } from '@nocontact/domain';
import { expect, NOW, test } from '../e2e/support/app';
import { exportedCard } from '../e2e/support/cards';
import { Seed } from '../test/data/seed';
import { showcase } from '../test/data/showcase';

const SWEEP_MS = 2000;

test.use({ deviceScaleFactor: 2 });

/** Lays pictures side by side, in rows of `columns`. */
async function saveSheet(page, name, pictures, { columns, height }) {
  const images = pictures.map(
    (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
  );
  await page.goto('about:blank');
  await page.setViewportSize({ width: 1600, height: 900 });
  await page.setContent(`
    <style>
      main { display: inline-grid; grid-template-columns: repeat(${columns}, auto); gap: 12px; padding: 16px; background: #E6ECF5 }
      img { height: ${height}px; border-radius: 18px }
    </style>
    <main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: `../../docs/images/${name}.jpg`, quality: 86 });
}

async function restingShot(page, options) {
  await page.waitForTimeout(SWEEP_MS);
  return page.screenshot(options);
}

test('screens', async ({ app, page }) => {
  await app.open(showcase(NOW).seed);
  await expect(page.locator('canvas')).toBeVisible();
  const shots = [await restingShot(page)];
  for (const [colorScheme, ...buttons] of [
    ['dark', 'I feel the urge', 'Next'],
    ['light', 'Back', 'Leave', 'Habits'],
    ['dark', 'Back', 'Share'],
    ['light', 'Back', 'Back'],
  ]) {
    await page.emulateMedia({ colorScheme });
    await app.press(...buttons);
    shots.push(await restingShot(page));
  }
  await saveSheet(page, 'screens', shots, { columns: 5, height: 460 });
});

test('rings', async ({ app, page }) => {
  const rings = { light: [], dark: [] };
  await page.clock.install({ time: NOW });
  for (const { days } of [DAY_ZERO, ...MILESTONES]) {
    const seed = new Seed(NOW);
    seed.journey({ days: days + 0.68 * ((nextMilestone(days)?.days ?? 420) - days) });
    await app.store(seed.values);
    await page.goto('/');
    await expect(page.locator('canvas')).toBeVisible();
    for (const colorScheme of Object.keys(rings)) {
      await page.emulateMedia({ colorScheme });
      rings[colorScheme].push(
        await restingShot(page, { clip: { x: 30, y: 56, width: 330, height: 338 } }),
      );
    }
  }
  await saveSheet(page, 'rings', [...rings.light, ...rings.dark], { columns: 5, height: 216 });
});

test('cards', async ({ app, page }) => {
  await app.open(showcase(NOW).seed);
  await app.press('Share');
  const cards = [];
  for (const choices of [
    ['Story', 'Ring', 'Night'],
    ['Path', 'Level colour'],
    ['Streak', 'Accent colour'],
    ['Square', 'Ring', 'Dawn'],
  ]) {
    await app.press(...choices);
    cards.push((await exportedCard(app)).bytes);
  }
  await saveSheet(page, 'cards', cards, { columns: 4, height: 400 });
});
