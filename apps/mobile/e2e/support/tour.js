import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

export function picture(name, [red, green, blue], width = 64, height = 48) {
  const png = new PNG({ width, height });
  for (let at = 0; at < png.data.length; at += 4) png.data.set([red, green, blue, 255], at);
  return { name, mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

export async function chooseFromGallery(app, file) {
  const chooser = app.page.waitForEvent('filechooser');
  await app.press('Choose from gallery');
  await (await chooser).setFiles(file);
}

/** Walks from the showcase's Home through every screen and sheet, calling `visit` on each. */
export async function tour(app, visit) {
  const open = async (name, ...buttons) => {
    await app.press(...buttons);
    await visit(name);
  };
  const sheet = async (name, button, cancel = 'Cancel') => {
    await app.press(button);
    await app.button(cancel).click({ trial: true });
    await visit(name);
    await app.confirm(cancel);
  };

  await expect(app.id('streak')).toBeVisible();
  await visit('home');
  await sheet('reset', 'Reset start');
  await open('achievements', 'Achievements');
  await open('habits', 'Back', 'Habits');
  await sheet('new-habit', 'Add habit');
  await open('habit', /^Go outside/);
  await open('share', 'Back', 'Back', 'Share');
  await open('journal', 'Back', 'Journal');
  await open('entry', /A quieter morning/);
  await open('camera', 'Back', 'Back', "Today's photo", "Take today's photo");
  await chooseFromGallery(app, picture('park.png', [64, 160, 120]));
  await expect(app.button(/^Photo, /)).toBeVisible();
  await visit('photos');
  await open('photo', /^Photo, /);
  await open('urge-acknowledge', 'Back', 'Back', 'I feel the urge');
  await open('urge-breathe', 'Next');
  await sheet('urge-leave', 'Back', 'Stay');
  await app.page.clock.fastForward(64_000);
  await app.field('Letter').fill('I miss the good days, and I am staying here anyway.');
  await visit('urge-letter');
  await app.press('Next');
  await expect(app.button('Done')).toBeEnabled();
  await visit('urge-celebrate');
  await open('edit-journey', 'Done', 'Edit journey');
  await open('journeys', 'Back', 'Back');
  await open('new-journey', 'New journey');
  await open('home-after-reset', 'Back', /^Alex/);
  await open('history', 'History');
  await app.press('Back');
  await app.page.clock.fastForward(6 * 86_400_000);
  await expect(app.button('Continue')).toBeVisible();
  await visit('level-up');
  await open('settings', 'Continue', 'Back', 'Settings');
  await open('privacy', 'Privacy');
  await open('about', 'Back', 'About');
  await app.press('Back', 'Delete all data');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await visit('delete-all');
  await app.confirm('Delete everything');
  await expect(app.button('Next')).toBeVisible();
  await visit('onboarding');
  await open('no-journeys', 'Next', 'Next', 'Start a journey', 'Back');
}
