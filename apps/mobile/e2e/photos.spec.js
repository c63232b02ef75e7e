import { expect, test } from './support/app';
import { chooseFromGallery, picture } from './support/tour';

/** The size and first pixel of each stored photo, and whether it carries EXIF data. */
function storedPhotos(page) {
  return page.evaluate(async () => {
    const done = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await done(indexedDB.open('nocontact-photos'));
    const blobs = await done(database.transaction('photos').objectStore('photos').getAll());
    return Promise.all(
      blobs.map(async (blob) => {
        const bitmap = await createImageBitmap(blob);
        const canvas = new OffscreenCanvas(1, 1).getContext('2d');
        canvas.drawImage(bitmap, 0, 0);
        const [red, , blue] = canvas.getImageData(0, 0, 1, 1).data;
        const exif = (await blob.text()).includes('Exif');
        return {
          width: bitmap.width,
          height: bitmap.height,
          colour: red > blue ? 'red' : 'blue',
          exif,
        };
      }),
    );
  });
}

/** A red 48-megapixel JPEG whose EXIF data says that the camera was held upright. */
async function largeTurnedJpeg(page) {
  const base64 = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 8000, height: 6000 });
    Object.assign(canvas.getContext('2d'), { fillStyle: 'red' }).fillRect(0, 0, 8000, 6000);
    return canvas.toDataURL('image/jpeg').split(',')[1];
  });
  const jpeg = Buffer.from(base64, 'base64');
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  const buffer = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  return { name: 'IMG 0001 😀.JPG', mimeType: 'image/jpeg', buffer };
}

const thumbnailOf = (app) => app.button(/^Photo, .*June 17/).locator('img');

test.describe('with a camera', () => {
  test.use({ permissions: ['camera'] });

  test("check 9: a new photo replaces the day's after a confirm, leaving one file", async ({
    app,
    page,
  }) => {
    await app.openJourney();
    await app.press("Today's photo", "Take today's photo", 'Take photo');
    const first = await thumbnailOf(app).getAttribute('src');
    await app.press("Take today's photo");
    await chooseFromGallery(app, picture('sky.png', [0, 0, 255]));
    await app.confirm('Replace');
    await expect(thumbnailOf(app)).not.toHaveAttribute('src', first);
    expect(await storedPhotos(page)).toMatchObject([{ width: 64, colour: 'blue' }]);
  });
});

test('a large photo is stored upright, small and bare; a file that is no image leaves it', async ({
  app,
  page,
}) => {
  await app.openJourney();
  await app.press("Today's photo", "Take today's photo");
  await chooseFromGallery(app, await largeTurnedJpeg(page));
  await app.press(/^Photo, /);
  await app.field('Caption').fill('The long way home');
  await app.press('Back', "Take today's photo");
  await chooseFromGallery(app, {
    name: 'notes.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('Hello'),
  });
  const refusal = app.text(/isn't a photo/);
  await expect(refusal.or(app.button('Replace'))).toBeVisible();
  if (!(await refusal.isVisible())) await app.confirm('Replace');
  await expect(refusal).toBeVisible();

  await app.relaunch();
  await app.press("Today's photo", /^Photo, /);
  await expect(app.field('Caption')).toHaveValue('The long way home');
  expect(await storedPhotos(page)).toEqual([
    { width: 1080, height: 1440, colour: 'red', exif: false },
  ]);
  await app.press('Delete');
  await app.confirm('Delete');
  await expect.poll(() => storedPhotos(page)).toEqual([]);
});

for (const [what, erase, landing] of [
  [
    'a journey',
    async (app) => {
      await app.press('Edit journey', 'Delete');
      await app.confirm('Delete');
    },
    'No journeys yet',
  ],
  [
    'all data',
    async (app) => {
      await app.press('Back', 'Settings', 'Delete all data');
      await expect(app.button('Delete everything')).toBeDisabled();
      await app.field('Type DELETE to confirm').fill('DELETE');
      await app.confirm('Delete everything');
    },
    'Every hour counts',
  ],
]) {
  test(`deleting ${what} leaves no record and no file`, async ({ app, page }) => {
    const { id } = await app.openJourney({}, (seed, journey) => {
      seed.habits(journey, ['Walk'], { days: 40 });
      seed.entry(journey, { body: 'Private' });
    });
    await app.press("Today's photo", "Take today's photo");
    await chooseFromGallery(app, picture('sky.png', [0, 0, 255]));
    await expect(thumbnailOf(app)).toBeAttached();
    await app.press('Back');
    await erase(app);
    await expect(app.text(landing)).toBeVisible();
    await expect.poll(() => storedPhotos(page)).toEqual([]);
    await app.settled();
    expect(JSON.stringify(await app.stored())).not.toContain(id);
  });
}
