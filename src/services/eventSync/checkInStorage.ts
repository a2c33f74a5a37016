import type { CheckIn } from '@/domain/checkIn';
import { usePendingCheckInsStore } from '@/store/pendingCheckIns.store';
import type { LocalDatabase } from '../storage/localDatabase';

const migrations = [
  `CREATE TABLE pending_check_ins (
    user_id TEXT PRIMARY KEY NOT NULL,
    content TEXT NOT NULL
  )`,
];

/** One organizer's unsent check-ins: a row in SQLite, mirrored in usePendingCheckInsStore. */
export class CheckInStorage {
  constructor(
    private readonly database: LocalDatabase,
    private readonly userId: string,
  ) {}

  async loadCheckIns(): Promise<void> {
    await this.database.migrate('checkIns', migrations);
    const rows = await this.database.readRows<{ content: string }>(
      'SELECT content FROM pending_check_ins WHERE user_id = ?',
      [this.userId],
    );
    usePendingCheckInsStore.setState({ checkIns: rows.flatMap((row) => JSON.parse(row.content) as CheckIn[]) });
  }

  /** Empties the store and keeps the row for the user's next sign-in. */
  unloadCheckIns(): void {
    usePendingCheckInsStore.setState({ checkIns: [] });
  }

  listCheckIns(): readonly CheckIn[] {
    return usePendingCheckInsStore.getState().checkIns;
  }

  /** Replaces an earlier check-in of the same car. */
  saveCheckIn(checkIn: CheckIn): Promise<void> {
    const otherCheckIns = this.listCheckIns().filter(
      ({ eventId, attendeeId }) => eventId !== checkIn.eventId || attendeeId !== checkIn.attendeeId,
    );
    return this.replaceCheckIns([...otherCheckIns, checkIn]);
  }

  /** Compares by identity, so a check-in that has replaced one of checkIns stays. */
  deleteCheckIns(checkIns: readonly CheckIn[]): Promise<void> {
    return this.replaceCheckIns(this.listCheckIns().filter((checkIn) => !checkIns.includes(checkIn)));
  }

  deleteAllCheckIns(): Promise<void> {
    return this.replaceCheckIns([]);
  }

  private async replaceCheckIns(checkIns: readonly CheckIn[]): Promise<void> {
    usePendingCheckInsStore.setState({ checkIns });
    if (checkIns.length === 0) {
      await this.database.runStatement('DELETE FROM pending_check_ins WHERE user_id = ?', [this.userId]);
    } else {
      await this.database.runStatement('REPLACE INTO pending_check_ins VALUES (?, ?)', [
        this.userId,
        JSON.stringify(checkIns),
      ]);
    }
  }
}
