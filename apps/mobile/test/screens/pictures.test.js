import { fireEvent } from 'expo-router/testing-library';
import { Image } from 'react-native';
import { camera, files, gallery, photoLibrary, shareSheet, system } from '../devices';
import { button, launchJourney, press, relaunch, screen, wait } from './support/app';

const scene = (name) => ({ name, width: 4000, height: 3000 });

function shownPhotos() {
  const uris = screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source.uri);
  return uris.filter((uri) => uri?.endsWith('.jpg')).map((uri) => files.read(uri).name);
}

test("check 9: a second photo replaces the day's after a confirm, leaving one file", async () => {
  await launchJourney();
  camera.scene = scene('park');
  await press("Today's photo", "Take today's photo", 'Take photo');
  camera.scene = scene('river');
  await press("Take today's photo", 'Take photo', 'Cancel');
  expect(shownPhotos()).toEqual(['park']);
  await press('Take photo', 'Replace');
  expect(shownPhotos()).toEqual(['river']);
  expect(files.photos()).toHaveLength(1);
  expect(files.temporary()).toEqual([]);
});

test('D4: with the camera denied, a gallery photo outlives a move of the app folder', async () => {
  camera.answer = 'denied';
  gallery.choice = scene('kitchen');
  await launchJourney();
  await press("Today's photo", "Take today's photo", 'Open Settings');
  expect(system.settingsOpened).toBe(1);
  await press('Choose from gallery');
  expect(files.temporary()).toEqual([]);

  files.moveAppFolder();
  await relaunch();
  await press("Today's photo");
  expect(shownPhotos()).toEqual(['kitchen']);
  gallery.choice = scene('garden');
  await press("Take today's photo", 'Choose from gallery', 'Replace');
  expect(shownPhotos()).toEqual(['garden']);
  expect(files.photos()).toHaveLength(1);
});

async function openShare() {
  await launchJourney({ days: 30.5 });
  await press('Share');
}

async function finishLoadingArt() {
  for (const image of screen.UNSAFE_getAllByType(Image)) fireEvent(image, 'load');
  await wait(400);
}

test('check 10: Share waits for the art, and hands over one card without the label', async () => {
  await openShare();
  await press('Share', 'Share');
  expect(shareSheet.shared).toEqual([]);
  await finishLoadingArt();
  expect(shareSheet.shared).toMatchObject([{ width: 1080, height: 1080 }]);
  expect(shareSheet.shared[0].texts.join(' ')).toMatch(/The Freedom.*30 days/);
  expect(JSON.stringify(shareSheet.shared)).not.toContain('Sam');
});

test('Save confirms; when it is denied it offers Settings, and Share still works', async () => {
  await openShare();
  await press('Story');
  await finishLoadingArt();
  await press('Save');
  expect(photoLibrary.saved).toMatchObject([{ width: 1080, height: 1920 }]);
  expect(screen.getByText('Saved to your photos')).toBeOnTheScreen();

  Object.assign(photoLibrary, { permission: 'denied', answer: 'denied' });
  system.androidVersion = 29;
  await press('Save');
  expect(screen.getByRole('link', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(button('Share')).toBeEnabled();
  await press('Share');
  expect(shareSheet.shared).toHaveLength(1);
});
