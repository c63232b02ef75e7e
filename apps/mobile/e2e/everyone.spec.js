import AxeBuilder from '@axe-core/playwright';
import { showcase } from '../test/data/showcase';
import { expect, NOW, test } from './support/app';
import { layoutFaults, setTextScale } from './support/layout';
import { tour } from './support/tour';

test.describe.configure({ timeout: 400_000 });

for (const colorScheme of ['light', 'dark']) {
  test.describe(colorScheme, () => {
    test.use({ colorScheme });

    test('every screen passes axe, and D5: no request leaves on the way', async ({ app, page }) => {
      await app.open(showcase(NOW).seed);
      await tour(app, async (screen) => {
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);
        expect.soft(found, screen).toEqual([]);
      });
    });
  });
}

test.describe('320 points wide', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const scale of [1, 2]) {
    test(`C7: at ${scale * 100}% text nothing is clipped and every target fits a thumb`, async ({
      app,
      page,
    }) => {
      await setTextScale(page, scale);
      const label = 'Wolfgang Maximilian Bartholomew Montague';
      await app.open(showcase(NOW, { days: 1000.5, label }).seed);
      await tour(app, async (screen) => expect.soft(await layoutFaults(page), screen).toEqual([]));
    });
  }
});

test('a sheet takes the focus, holds it, and gives it back on Escape', async ({ app, page }) => {
  await app.openJourney();
  await app.button('Reset start').press('Enter');
  await expect(app.role('dialog')).toBeFocused();
  for (
    let presses = 0;
    presses < 5 && !(await page.locator('[aria-label=Cancel]:focus').count());
    presses++
  ) {
    await page.keyboard.press('Tab');
    await expect(app.role('dialog').locator(':focus')).toHaveCSS('outline-style', 'solid');
  }
  await expect(app.button('Cancel')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.button('Reset start')).toBeFocused();
});

test('a desktop browser gets a centred column', async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await app.openJourney();
  const { x, width } = await app.button('Reset start').boundingBox();
  expect(width).toBeLessThan(560);
  expect(Math.abs(x + width / 2 - 700)).toBeLessThan(10);
});
