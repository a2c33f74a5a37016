import { eventSchema } from './eventSchemas';
import { buildNewEventValues, mergeEventValues } from './eventValues';

const values = { ...buildNewEventValues({ lat: 42.556, lon: 1.533 }), title: 'Breakfast Run', timeZone: 'UTC' };

it.each([
  ['title', { title: '  ' }],
  ['meetingPoint', { meetingPoint: null }],
  ['meetingTime', { date: '2020-01-01' }],
  ['departureTime', { departureTime: '08:00' }],
  ['carLimit', { carLimit: '2.5' }],
])('reports an invalid %s at its field', async (path, changes) => {
  await expect(eventSchema.validate({ ...values, ...changes })).rejects.toMatchObject({ path });
});

it('accepts the unchanged meeting time of an event that has started', () => {
  const context = { currentStartsAt: '2020-01-01T09:00:00Z' };

  expect(eventSchema.isValidSync({ ...values, date: '2020-01-01' }, { context })).toBe(true);
});

it('merges a conflict field by field, preferring the user’s edits', () => {
  const actual = mergeEventValues(values, { ...values, title: 'Mine' }, { ...values, title: 'Theirs', carLimit: '12' });

  expect(actual).toEqual({ ...values, title: 'Mine', carLimit: '12' });
});
