import { parseEpisode, parseVersion } from './cellValues.js';

test.each([
  ['1E+00', 1],
  ['1.00E+01', 10],
  ['1,2e+01', 12],
])('episode %s in scientific notation is %i', (text, expected) => {
  expect(parseEpisode(text)).toBe(expected);
});

test.each(['1E02', '1.5E+00', '1E+09'])('%s is not an episode number', text => {
  expect(parseEpisode(text)).toBe(text);
});

test('a version can be in scientific notation', () => {
  expect(parseVersion('2.00E+00')).toBe(2);
});
