import { CARD_PALETTES, DAY_ZERO, MILESTONES } from '@nocontact/domain';
import { paintOf } from '../features/share/card/palettes';
import { ACCENTS, ACTION_GRADIENT, darkColors, hues, lightColors, lookOf, tonesOf, WHITE } from '.';

// Automated checks in a browser can't see through gradients, so these pairs are held here.
function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((start) => parseInt(hex.slice(start, start + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function unreadable(inks, grounds) {
  return inks.flatMap((ink) =>
    grounds.flatMap((ground) => {
      const [dark, light] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
      return (light + 0.05) / (dark + 0.05) < 4.5 ? `${ink} on ${ground}` : [];
    }),
  );
}

const LEVELS = [DAY_ZERO, ...MILESTONES];

test.each([lightColors, darkColors])('text reads on every $scheme wash', (colors) => {
  const faults = Object.values(hues).flatMap((hue) => {
    const { wash, canvas, soft, half, solid, onSolid } = tonesOf(hue, colors);
    const { text, muted, tint, danger, card } = colors;
    return [
      ...unreadable([text, muted, tint, danger, solid], [wash, canvas, soft, card]),
      ...unreadable([onSolid], [solid]),
      ...unreadable([text], [half]),
    ];
  });
  expect([...faults, ...unreadable([WHITE], ACTION_GRADIENT)]).toEqual([]);
});

test.each(CARD_PALETTES)('text reads on the %s card for every level and accent', (palette) => {
  const faults = LEVELS.flatMap((level) =>
    ACCENTS.flatMap(({ hue }) => {
      const { ink, soft, highlight, ground } = paintOf(palette, level, hue);
      return unreadable([ink, soft, highlight], Object.values(ground));
    }),
  );
  expect(faults).toEqual([]);
});

test('the ten rings differ even without their colours and emblems', () => {
  const shapes = LEVELS.map((level) =>
    JSON.stringify({ ...lookOf(level), hue: 0, gradient: 0, emblem: 0 }),
  );
  expect(new Set(shapes).size).toBe(10);
});
