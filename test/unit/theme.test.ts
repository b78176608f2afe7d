import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

import { APP_COLORS, NIGHT_PALETTES, PALETTES } from "../../Theme";

extend([a11y]);

describe.each([
  ["day", PALETTES],
  ["night", NIGHT_PALETTES],
])("by %s", (_, palettes) => {
  test.each(APP_COLORS)("all text has a contrast of 4.5:1 in %s", (color) => {
    const { base, raised, sheet, deep, text, soft, accent, warning, paper, ink, softInk, ornament } = palettes[color];
    const pairs = [
      ...[base, sheet, deep].flatMap((ground) => [text, soft, accent, warning].map((tone) => [tone, ground])),
      ...[ink, softInk, ornament].map((tone) => [tone, paper]),
      [text, raised],
      [deep, accent],
    ];
    expect(pairs.filter(([tone, ground]) => colord(tone).contrast(ground) < 4.5)).toEqual([]);
  });
});

test.each(APP_COLORS)("at night no surface gives off more than 4%% of white's light in %s", (color) => {
  const { base, raised, sheet, deep, paper } = NIGHT_PALETTES[color];
  expect([base, raised, sheet, deep, paper].filter((surface) => colord(surface).luminance() > 0.04)).toEqual([]);
});
