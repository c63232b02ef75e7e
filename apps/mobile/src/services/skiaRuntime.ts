/** On phones Skia is part of the binary. */
export function loadSkiaRuntime(): Promise<void> {
  return Promise.resolve();
}
