/** CanvasKit has to be running before any module that imports Skia is evaluated. */
export async function loadSkiaRuntime(): Promise<void> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
  // The only other lazy file. With it fetched, a dropped connection breaks nothing.
  import('html2canvas').catch(() => {});
}
