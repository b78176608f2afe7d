import { colord, extend } from "colord";
import a11y from "colord/plugins/a11y";

import { PALETTES, PAPERS } from "../../Theme";

extend([a11y]);

test.each(Object.entries(PALETTES))("all text has a contrast of 4.5:1 in %s", (_, palette) => {
  const { base, raised, sheet, deep, text, soft, accent, warning } = palette;
  const pairs = [
    ...[base, sheet, deep].flatMap((ground) => [text, soft, accent, warning].map((ink) => [ink, ground])),
    ...Object.values(PAPERS).flatMap(({ paper, ink, softInk }) => [
      [ink, paper],
      [softInk, paper],
    ]),
    [text, raised],
    [deep, accent],
    [base, PAPERS.light.paper],
    [accent, PAPERS.dark.paper],
  ];
  expect(pairs.filter(([ink, ground]) => colord(ink).contrast(ground) < 4.5)).toEqual([]);
});
