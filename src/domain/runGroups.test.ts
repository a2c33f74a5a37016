import { appendRunGroup, assignCar, splitEvenly, suggestRunGroupCount } from './runGroups';

const event = { rsvpUserIds: ['a', 'b', 'c', 'd', 'e'], organizers: [{ id: 'd', displayName: 'Dana' }] };

it('splits cars evenly, with an organizer as the first lead and staggered departures', () => {
  expect(splitEvenly(event, 2)).toEqual([
    { name: 'Group A', departureOffsetMin: 0, userIds: ['d', 'b', 'e'], leadUserId: 'd', sweepUserId: 'e' },
    { name: 'Group B', departureOffsetMin: 10, userIds: ['a', 'c'], leadUserId: 'a', sweepUserId: 'c' },
  ]);
});

it('gives a run group of one car no sweep', () => {
  expect(splitEvenly(event, 3)[2]).toMatchObject({ leadUserId: 'b', sweepUserId: undefined });
});

it.each([
  [3, 1],
  [4, 2],
  [40, 5],
  [500, 20],
])('suggests for %i cars %i run groups', (carCount, expected) => {
  expect(suggestRunGroupCount(carCount)).toBe(expected);
});

it('takes the role from a lead who moves to another run group', () => {
  expect(assignCar(splitEvenly(event, 2), 'd', 1)).toMatchObject([
    { userIds: ['b', 'e'], leadUserId: undefined },
    { userIds: ['a', 'c', 'd'], leadUserId: 'a' },
  ]);
});

it('gives a car only one role', () => {
  expect(assignCar(splitEvenly(event, 2), 'e', 0, 'lead')[0]).toMatchObject({
    leadUserId: 'e',
    sweepUserId: undefined,
  });
});

it('names a new run group with the first unused letter', () => {
  const actual = appendRunGroup(splitEvenly(event, 2).slice(1));

  expect(actual.map(({ name }) => name)).toEqual(['Group B', 'Group A']);
});
