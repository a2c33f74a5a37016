import { buildFileName } from './fileName';

it.each([
  ['Coll d’Ordino & back', 'Coll d’Ordino & back.gpx'],
  ['../A4/B12: 100%', 'A4 B12 100.gpx'],
  ['???', 'Camber.gpx'],
])('names the file for %j', (title, expected) => {
  expect(buildFileName(title, 'gpx')).toBe(expected);
});

it('removes the characters that Android rejects in a file URI', () => {
  expect(buildFileName('Col [north] ^ 2', 'gpx')).toBe('Col north 2.gpx');
});
