import { expect, test } from 'vitest';
import { COLOUR_PAIRS, colourPair } from './colour-pairs';

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...colours) {
  const [darker, lighter] = colours.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test('four pairs are free and 24 more come with the purchase', () => {
  expect(COLOUR_PAIRS.filter((pair) => pair.free)).toHaveLength(4);
  expect(COLOUR_PAIRS.filter((pair) => !pair.free)).toHaveLength(24);
});

test.each(COLOUR_PAIRS)('labels on $name keep 4.5:1 in light and dark', ({ light, dark }) => {
  for (const shades of [light, dark]) {
    expect(contrast(shades.solid, shades.solidLabel)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(shades.tint, shades.tintLabel)).toBeGreaterThanOrEqual(4.5);
  }
});

test('an unknown id still gets colours', () => {
  expect(colourPair('from-a-later-version').id).toBe('navy');
});
