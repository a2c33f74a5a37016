import { formatOrdinal } from './rankLabels';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [3, '3rd'],
  [4, '4th'],
  [11, '11th'],
  [21, '21st'],
  [112, '112th'],
  [1023, '1,023rd'],
])('formats rank %d as %s', (rank, expected) => {
  expect(formatOrdinal(rank)).toBe(expected);
});
