import dayjs from 'dayjs';
import type { DriveSession, MonthTotal } from './apiTypes';

/** A session of the log. One that the server has stored has no syncState. */
export interface LoggedSession extends DriveSession {
  syncState?: 'pending' | 'rejected';
  /** The error code with which the server refused the upload. */
  rejectionCode?: string;
}

export interface DriveLogFilter {
  carId?: string;
  /** YYYY-MM. */
  month?: string;
}

export type DriveLogRow =
  | { type: 'month'; key: string; month: string; total: MonthTotal | undefined }
  | { type: 'session'; key: string; session: LoggedSession };

function getMonth(session: DriveSession): string {
  const startedAt = dayjs(session.startedAt);
  return `${startedAt.year()}-${String(startedAt.month() + 1).padStart(2, '0')}`;
}

export function filterSessions(sessions: readonly LoggedSession[], { carId, month }: DriveLogFilter): LoggedSession[] {
  return sessions.filter((session) => (!carId || session.carId === carId) && (!month || getMonth(session) === month));
}

/** Returns the server's totals with sessions added, newest month first. */
export function addToMonthTotals(totals: readonly MonthTotal[], sessions: readonly DriveSession[]): MonthTotal[] {
  const totalsByMonth = new Map(totals.map((total) => [total.month, total]));
  for (const session of sessions) {
    const month = getMonth(session);
    const { sessionCount = 0, distanceKm = 0 } = totalsByMonth.get(month) ?? {};
    totalsByMonth.set(month, { month, sessionCount: sessionCount + 1, distanceKm: distanceKm + session.distanceKm });
  }
  return [...totalsByMonth.values()].sort((first, second) => (first.month < second.month ? 1 : -1));
}

/** Returns the sessions newest first, each month under a heading. A session in both lists is taken from unsynced. */
export function buildDriveLogRows(
  synced: readonly DriveSession[],
  unsynced: readonly LoggedSession[],
  syncedTotals: readonly MonthTotal[] | undefined,
): DriveLogRow[] {
  const syncedIds = new Set(synced.map(({ id }) => id));
  const uncounted = unsynced.filter(({ id }) => !syncedIds.has(id));
  const totals = syncedTotals ? addToMonthTotals(syncedTotals, uncounted) : [];
  const sessionsById = new Map([...synced, ...unsynced].map((session) => [session.id, session]));
  const entries = [...sessionsById.values()]
    .map((session) => ({ session, startedAtMs: Date.parse(session.startedAt) }))
    .sort((first, second) => second.startedAtMs - first.startedAtMs);

  const rows: DriveLogRow[] = [];
  let currentMonth = '';
  for (const { session } of entries) {
    const month = getMonth(session);
    if (month !== currentMonth) {
      rows.push({ type: 'month', key: month, month, total: totals.find((total) => total.month === month) });
    }
    currentMonth = month;
    rows.push({ type: 'session', key: session.id, session });
  }
  return rows;
}
