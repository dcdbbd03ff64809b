import { CREW_COLOURS, PALETTES } from '../palette';

function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

const contrast = (a, b) => Math.max(luminance(a) / luminance(b), luminance(b) / luminance(a));

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  test('gives any text that can show money 7:1', () => {
    const inks = ['text', 'muted', 'accentText', 'danger', 'warning'];
    const pairs = [
      ...inks.flatMap((ink) => ['page', 'card', 'sunken'].map((ground) => [ink, ground])),
      ...['text', 'muted', 'accentText'].map((ink) => [ink, 'accentSoft']),
      ...['text', 'danger'].map((ink) => [ink, 'dangerSoft']),
      ...['text', 'warning'].map((ink) => [ink, 'warningSoft']),
    ];
    expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 7)).toEqual(
      [],
    );
  });

  test('gives buttons 4.5:1 and the outlines of fields 3:1', () => {
    expect(contrast(palette.onAccent, palette.accent)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.outline, palette.card)).toBeGreaterThanOrEqual(3);
  });
});

test('initials have 4.5:1', () => {
  expect(CREW_COLOURS.filter(({ ink, ground }) => contrast(ink, ground) < 4.5)).toEqual([]);
});
