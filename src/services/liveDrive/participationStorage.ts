import type { DrivePlan } from '@/domain/liveDrive/drivePlan';
import type { Participation } from '@/domain/liveDrive/participation';
import type { LocalDatabase } from '../storage/localDatabase';
import { measureElapsedMs } from './liveConnection';

/** A Leave that the server has not confirmed. */
export interface LeaveReport {
  liveDriveId: string;
  hasFinished: boolean;
}

const migrations = [
  `CREATE TABLE live_drive_participations (user_id TEXT PRIMARY KEY, state TEXT NOT NULL);
   CREATE TABLE live_drive_plans (user_id TEXT PRIMARY KEY, plan TEXT NOT NULL);
   CREATE TABLE live_drive_leave_reports (
     user_id TEXT NOT NULL, live_drive_id TEXT NOT NULL, has_finished INTEGER NOT NULL, PRIMARY KEY (user_id, live_drive_id)
   );`,
];

const POSITION_SAVE_INTERVAL_MS = 10_000;
const DURABLE_FIELDS = ['admission', 'unsentAlerts', 'clearedAlertIds', 'dismissedAlertIds', 'announcedKeys'] as const;

/** Keeps a user's live drive across restarts. The plan is stored apart, because it is large and seldom changes. */
export class ParticipationStorage {
  private lastSaveAtMs = 0;

  constructor(private readonly database: LocalDatabase) {}

  createTables(): Promise<void> {
    return this.database.migrate('liveDrive', migrations);
  }

  async readParticipation(userId: string): Promise<Participation | null> {
    const [row] = await this.database.readRows<{ state: string; plan: string }>(
      'SELECT state, plan FROM live_drive_participations JOIN live_drive_plans USING (user_id) WHERE user_id = ?',
      [userId],
    );
    if (!row) return null;
    const plan = JSON.parse(row.plan) as DrivePlan | null;
    return { ...(JSON.parse(row.state) as Participation), plan, connectedAtMs: null, hasRecentFix: false };
  }

  /** Saves decisions at once, and positions only every few seconds. */
  async saveParticipation(participation: Participation, previous: Participation | null): Promise<void> {
    const { plan, ...state } = participation;
    const hasNewPlan = !previous || plan !== previous.plan;
    const isUrgent =
      hasNewPlan ||
      state.sharing.status !== previous.sharing.status ||
      DURABLE_FIELDS.some((name) => state[name] !== previous[name]);
    if (!isUrgent && measureElapsedMs(this.lastSaveAtMs) < POSITION_SAVE_INTERVAL_MS) return;
    this.lastSaveAtMs = Date.now();
    await this.database.runTransaction(async (connection) => {
      await connection.runAsync('REPLACE INTO live_drive_participations VALUES (?, ?)', [
        state.userId,
        JSON.stringify(state),
      ]);
      if (hasNewPlan)
        await connection.runAsync('REPLACE INTO live_drive_plans VALUES (?, ?)', [state.userId, JSON.stringify(plan)]);
    });
  }

  /** Deletes the user's participation and queues report in one transaction, so a restart finds exactly one of them. */
  deleteParticipation(userId: string, report: LeaveReport | null): Promise<void> {
    return this.database.runTransaction(async (connection) => {
      await connection.runAsync('DELETE FROM live_drive_participations WHERE user_id = ?', [userId]);
      await connection.runAsync('DELETE FROM live_drive_plans WHERE user_id = ?', [userId]);
      if (!report) return;
      const parameters = [userId, report.liveDriveId, Number(report.hasFinished)];
      await connection.runAsync('REPLACE INTO live_drive_leave_reports VALUES (?, ?, ?)', parameters);
    });
  }

  async listLeaveReports(userId: string): Promise<LeaveReport[]> {
    const rows = await this.database.readRows<{ live_drive_id: string; has_finished: number }>(
      'SELECT live_drive_id, has_finished FROM live_drive_leave_reports WHERE user_id = ?',
      [userId],
    );
    return rows.map((row) => ({ liveDriveId: row.live_drive_id, hasFinished: row.has_finished === 1 }));
  }

  deleteLeaveReport(userId: string, liveDriveId: string): Promise<void> {
    return this.database.runStatement('DELETE FROM live_drive_leave_reports WHERE user_id = ? AND live_drive_id = ?', [
      userId,
      liveDriveId,
    ]);
  }

  deleteLeaveReports(userId: string): Promise<void> {
    return this.database.runStatement('DELETE FROM live_drive_leave_reports WHERE user_id = ?', [userId]);
  }
}
