import { buildDriveLogRows, filterSessions, type LoggedSession } from './driveLog';

function buildSession(id: string, date: string, fields: Partial<LoggedSession> = {}) {
  return { id, startedAt: `${date}T12:00:00Z`, distanceKm: 10, ...fields } as LoggedSession;
}

const synced = [buildSession('may', '2027-05-10'), buildSession('april', '2027-04-10', { carId: 'car' })];
const totals = [
  { month: '2027-05', sessionCount: 1, distanceKm: 10 },
  { month: '2027-04', sessionCount: 1, distanceKm: 10 },
];

it('sorts an unsynced session into its month and adds it to the total', () => {
  const rows = buildDriveLogRows(synced, [buildSession('unsynced', '2027-04-20')], totals);

  expect(rows.map(({ key }) => key)).toEqual(['2027-05', 'may', '2027-04', 'unsynced', 'april']);
  expect(rows[2]).toMatchObject({ total: { sessionCount: 2, distanceKm: 20 } });
});

it('lists and counts a session once while it is both stored and queued', () => {
  const rows = buildDriveLogRows(synced, [{ ...synced[0], syncState: 'pending' }], totals);

  expect(rows).toMatchObject([{ total: totals[0] }, { session: { syncState: 'pending' } }, {}, {}]);
});

it.each([{ carId: 'car' }, { month: '2027-04' }])('filters by %j', (filter) => {
  expect(filterSessions(synced, filter)).toEqual([synced[1]]);
});
