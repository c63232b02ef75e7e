// Draws everything in assets/. Run it after a change, and commit the pictures.
import { writeFileSync } from 'node:fs';
import loadCanvasKit from 'canvaskit-wasm';

const kit = await loadCanvasKit();
const color = (css) => kit.parseColorString(css);
const TEAL = '#14B8A6';
const DEEP_TEAL = '#0F766E';
const SWEEP = 308;

// Shapes are drawn on a 1000-unit square.
const SIDE = 1000;
const CENTRE = SIDE / 2;

function newPaint() {
  const paint = new kit.Paint();
  paint.setAntiAlias(true);
  return paint;
}

function ground(canvas, cornerRadius = 0) {
  const paint = newPaint();
  const colors = [color(TEAL), color(DEEP_TEAL)];
  paint.setShader(
    kit.Shader.MakeLinearGradient([0, 0], [SIDE, SIDE], colors, null, kit.TileMode.Clamp),
  );
  canvas.drawRRect(kit.RRectXY(kit.LTRBRect(0, 0, SIDE, SIDE), cornerRadius, cornerRadius), paint);
}

function ring(canvas, radius, css) {
  const width = radius * 0.27;
  const paint = newPaint();
  paint.setColor(color(css));
  const end = ((SWEEP - 90) * Math.PI) / 180;
  const knob = [CENTRE + radius * Math.cos(end), CENTRE + radius * Math.sin(end)];

  canvas.drawCircle(...knob, width * 0.86, paint);
  paint.setStyle(kit.PaintStyle.Stroke);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(kit.StrokeCap.Round);
  const oval = kit.LTRBRect(CENTRE - radius, CENTRE - radius, CENTRE + radius, CENTRE + radius);
  canvas.drawArc(oval, -90, SWEEP, false, paint);
  paint.setAlphaf(0.25);
  canvas.drawCircle(CENTRE, CENTRE, radius, paint);
}

function save(name, pixels, draw) {
  const surface = kit.MakeSurface(pixels, pixels);
  const canvas = surface.getCanvas();
  canvas.clear(kit.TRANSPARENT);
  canvas.scale(pixels / SIDE, pixels / SIDE);
  draw(canvas);
  const png = surface.makeImageSnapshot().encodeToBytes();
  writeFileSync(new URL(`../assets/${name}.png`, import.meta.url), png);
}

save('icon', 1024, (canvas) => {
  ground(canvas);
  ring(canvas, 275, '#FFFFFF');
});
save('favicon', 96, (canvas) => {
  ground(canvas, 230);
  ring(canvas, 300, '#FFFFFF');
});
save('adaptive-background', 432, ground);
// Android's launchers may mask everything outside the middle 61%.
save('adaptive-foreground', 432, (canvas) => ring(canvas, 185, '#FFFFFF'));
save('splash-light', 640, (canvas) => ring(canvas, 340, DEEP_TEAL));
save('splash-dark', 640, (canvas) => ring(canvas, 340, TEAL));
