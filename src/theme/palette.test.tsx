import { PALETTES } from './palette';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const part = parseInt(hex.slice(at, at + 2), 16) / 255;
    return part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(a, b) {
  const [dark, light] = [luminance(a), luminance(b)].sort((x, y) => x - y);
  return (light + 0.05) / (dark + 0.05);
}

test.each(Object.entries(PALETTES))('%s text keeps a contrast of 4.5', (_scheme, palette) => {
  const inks = Object.keys(palette).filter((name) => /^ink$|Ink$/.test(name));
  const pairs = inks.flatMap((ink) => ['page', 'groupedPage', 'surface', 'well'].map((ground) => [ink, ground]));
  pairs.push(['onFill', 'blueFill'], ['onFill', 'redFill']);
  expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
});
