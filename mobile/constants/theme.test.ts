import { inks, palette, tints } from './theme';

/** Relative luminance and contrast ratio, as WCAG 2 defines them. */
function luminance(colour: string) {
  const [red, green, blue] = [1, 3, 5].map((at) => {
    const channel = parseInt(colour.slice(at, at + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours: [string, string]) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const { inverse, ...darkInks } = inks;

test.each(Object.entries(darkInks))('%s text is readable on every light ground', (_name, ink) => {
  for (const ground of [palette.canvas, ...Object.values(tints)]) {
    expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
  }
});

test.each(['primary', 'danger'] as const)('a label is readable on a %s button', (ground) => {
  expect(contrast(inverse, palette[ground])).toBeGreaterThanOrEqual(4.5);
});

test.each(['outline', 'star'] as const)('a shape in the %s colour can be made out', (shape) => {
  expect(contrast(palette[shape], palette.canvas)).toBeGreaterThanOrEqual(3);
});
