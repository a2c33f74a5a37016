import { formatDistanceInUnit, formatDurationMin } from './units';

it.each([
  [0, 'km', '0 km'],
  [0.254, 'km', '250 m'],
  [0.999, 'km', '1.0 km'],
  [6837.2, 'km', '6,837 km'],
  [0.1, 'mi', '330 ft'],
  [16.09, 'mi', '10 mi'],
] as const)('formats %d km in %s as %s', (distanceKm, unit, expected) => {
  expect(formatDistanceInUnit(distanceKm, unit)).toBe(expected);
});

it.each([
  [45, '45 min'],
  [59.7, '1 h'],
  [65, '1 h 5 min'],
])('formats %d minutes as %s', (durationMin, expected) => {
  expect(formatDurationMin(durationMin)).toBe(expected);
});
