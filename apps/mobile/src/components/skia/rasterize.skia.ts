import { drawAsPicture, Skia } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';

/** Draws on the CPU, which gives the same pixels each time and uses up no graphics context. */
export async function rasterize(art: ReactElement, width: number, height: number): Promise<string> {
  const picture = await drawAsPicture(art, { x: 0, y: 0, width, height });
  const surface = Skia.Surface.Make(width, height);
  if (!surface) throw new Error(`No surface of ${width} by ${height}`);
  surface.getCanvas().drawPicture(picture);
  const image = surface.makeImageSnapshot();
  const png = image.encodeToBase64();
  for (const used of [image, surface, picture]) used.dispose();
  return `data:image/png;base64,${png}`;
}
