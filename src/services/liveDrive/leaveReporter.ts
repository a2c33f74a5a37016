import { logError } from '@/utils/logError';
import { createSerialQueue } from '@/utils/serialQueue';
import { ApiError, type ApiClient } from '../api/client';
import { leaveLiveDrive } from '../api/liveDrives';
import type { LeaveReport, ParticipationStorage } from './participationStorage';

const RETRY_INTERVAL_MS = 20_000;

/** Delivers the signed-in user's stored Leave reports, retrying until the server has them. */
export class LeaveReporter {
  private userId: string | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly enqueue = createSerialQueue();

  constructor(
    private readonly api: ApiClient,
    private readonly storage: ParticipationStorage,
  ) {}

  setUser(userId: string | null): void {
    this.userId = userId;
    this.deliverReports();
  }

  deliverReports(): void {
    this.enqueue(async () => {
      clearTimeout(this.retryTimer);
      const { userId } = this;
      if (!userId) return;
      for (const report of await this.storage.listLeaveReports(userId)) {
        if (userId !== this.userId) return;
        if (!(await this.sendReport(report))) {
          this.retryTimer = setTimeout(() => this.deliverReports(), RETRY_INTERVAL_MS);
          return;
        }
        await this.storage.deleteLeaveReport(userId, report.liveDriveId);
      }
    }).catch(logError('deliver leave reports'));
  }

  /** Resolves once no report for the drive is stored or in flight, so that none can undo a new join. */
  discardReport(userId: string, liveDriveId: string): Promise<void> {
    return this.enqueue(() => this.storage.deleteLeaveReport(userId, liveDriveId));
  }

  /** Returns false if the report must be sent again. */
  private async sendReport({ liveDriveId, hasFinished }: LeaveReport): Promise<boolean> {
    try {
      await leaveLiveDrive(this.api, liveDriveId, { hasFinished });
      return true;
    } catch (error) {
      return error instanceof ApiError && !error.isRetryable && error.status !== 401;
    }
  }
}
