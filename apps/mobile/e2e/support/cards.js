import { readFile } from 'node:fs/promises';
import english from '@tesseract.js-data/eng';
import { PNG } from 'pngjs';
import { createWorker, PSM } from 'tesseract.js';

export async function exportedCard(app, button = 'Save') {
  const download = app.page.waitForEvent('download');
  await app.press(button);
  const file = await download;
  const bytes = await readFile(await file.path());
  return { name: file.suggestedFilename(), bytes, image: PNG.sync.read(bytes) };
}

export async function readText({ bytes }) {
  const worker = await createWorker('eng', 1, { langPath: english.langPath, cacheMethod: 'none' });
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT });
  const { data } = await worker.recognize(bytes);
  await worker.terminate();
  return data.text;
}

/** The largest jump in any channel between neighbouring pixels of a region. */
export function sharpestStep({ data, width }, { left = 0, top = 0, right = width, bottom }) {
  let sharpest = 0;
  for (let y = top; y < bottom - 1; y++) {
    for (let at = (y * width + left) * 4; at < (y * width + right - 1) * 4; at++) {
      const [across, down] = [data[at + 4], data[at + width * 4]];
      sharpest = Math.max(sharpest, Math.abs(data[at] - across), Math.abs(data[at] - down));
    }
  }
  return sharpest;
}

/** Mean brightness on a coarse grid, for comparing images of different sizes. */
export function thumbnail({ data, width, height }, cells = 12) {
  const sums = Array.from({ length: cells * cells }, () => ({ total: 0, count: 0 }));
  for (let pixel = 0; pixel < width * height; pixel++) {
    const row = Math.floor((Math.floor(pixel / width) / height) * cells);
    const cell = sums[row * cells + Math.floor(((pixel % width) / width) * cells)];
    cell.total += data[pixel * 4 + 1];
    cell.count++;
  }
  // The preview's rounded corners show the screen behind it.
  const corners = [0, cells - 1, cells * (cells - 1), cells * cells - 1];
  return sums
    .filter((_, index) => !corners.includes(index))
    .map(({ total, count }) => total / count);
}
