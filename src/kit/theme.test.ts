import { readFileSync } from 'node:fs';

const css = readFileSync(`${__dirname}/../../global.css`, 'utf8');

function paletteOf(theme) {
  const block = css.match(new RegExp(`@variant ${theme} {([^}]+)}`))[1];
  return Object.fromEntries([...block.matchAll(/--color-(\w+): (#\w+);/g)].map(match => match.slice(1)));
}

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map(at => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map(channel => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const levels = [luminance(first) + 0.05, luminance(second) + 0.05];
  return Math.max(...levels) / Math.min(...levels);
}

const GROUNDS = ['page', 'panel', 'recess'];
const WASHES = ['emberWash', 'goodWash', 'badWash'];
const PAIRINGS = [
  {
    least: 4.5,
    inks: ['strong', 'soft', 'faint', 'emberText', 'good', 'bad', 'caution'],
    grounds: [...GROUNDS, ...WASHES],
  },
  { least: 4.5, inks: ['onFill'], grounds: ['ember', 'good', 'bad'] },
  { least: 4.5, inks: ['onSlab', 'onSlabSoft', 'onSlabEmber'], grounds: ['slab'] },
  { least: 3, inks: ['ember', 'edge'], grounds: GROUNDS },
];

it('measures black on white as 21', () => {
  expect(contrast('#000000', '#ffffff')).toBeCloseTo(21);
});

it('defines the same colours in both themes', () => {
  expect(Object.keys(paletteOf('dark'))).toEqual(Object.keys(paletteOf('light')));
});

it.each(['light', 'dark'])('keeps text and outlines legible in %s', theme => {
  const palette = paletteOf(theme);
  const tooFaint = PAIRINGS.flatMap(({ least, inks, grounds }) =>
    inks.flatMap(ink =>
      grounds
        .filter(ground => contrast(palette[ink], palette[ground]) < least)
        .map(ground => `${ink} on ${ground}`),
    ),
  );
  expect(tooFaint).toEqual([]);
});
