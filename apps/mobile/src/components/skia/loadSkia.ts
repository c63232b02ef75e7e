import { loadSkiaRuntime } from '@/services/skiaRuntime';
import type * as skia from './index.skia';

export type Skia = typeof skia;

/** The one way to Skia, which keeps it in one chunk and out of the app's start. */
export async function loadSkia(): Promise<Skia> {
  await loadSkiaRuntime();
  return import('./index.skia');
}
