import type { CheckIn } from '@/domain/checkIn';
import { hasErrorStatus } from '../api/client';
import { setCheckIn } from '../api/events';
import type { SignOutReason, UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import { showFailureToast } from '../feedback';
import { CheckInStorage } from './checkInStorage';
import { logUnlessUnreachable } from './logUnlessUnreachable';

/** Saves an organizer's check-ins on the phone and sends them when the server is reachable. */
export class CheckInQueue implements UserScopedService {
  private storage: CheckInStorage | null = null;
  private runningSend: Promise<void> | null = null;

  constructor(
    private readonly core: CoreServices,
    private readonly reloadEvent: (eventId: string) => Promise<void>,
  ) {}

  async activate(userId: string): Promise<void> {
    this.storage = new CheckInStorage(this.core.database, userId);
    await this.storage.loadCheckIns();
  }

  async deactivate(_userId: string, reason: SignOutReason): Promise<void> {
    const { storage } = this;
    this.storage = null;
    if (reason === 'accountDeleted') await storage?.deleteAllCheckIns();
    else storage?.unloadCheckIns();
  }

  /** Resolves once checkIn is saved on the phone. */
  async addCheckIn(checkIn: CheckIn): Promise<void> {
    await this.storage?.saveCheckIn(checkIn);
    this.sendCheckIns().catch(logUnlessUnreachable('send check-ins'));
  }

  /** Empties the queue, or rejects with the error that the next call retries. */
  sendCheckIns(): Promise<void> {
    this.runningSend ??= this.sendUntilEmpty().finally(() => {
      this.runningSend = null;
    });
    return this.runningSend;
  }

  private async sendUntilEmpty(): Promise<void> {
    const { storage } = this;
    while (storage && storage.listCheckIns().length > 0) {
      const checkIns = storage.listCheckIns();
      for (const checkIn of checkIns) {
        await setCheckIn(this.core.api, checkIn).catch(handleSendError);
        if (storage !== this.storage) return;
      }
      // The screen shows a pending check-in until the cached event contains it.
      for (const eventId of new Set(checkIns.map((checkIn) => checkIn.eventId))) await this.reloadEvent(eventId);
      if (storage !== this.storage) return;
      await storage.deleteCheckIns(checkIns);
    }
  }
}

/** Reports a refused check-in, which then leaves the queue. Rethrows any other error. */
function handleSendError(error: unknown): void {
  if (!hasErrorStatus(error, 403) && !hasErrorStatus(error, 404)) throw error;
  showFailureToast('A check-in wasn’t saved. That driver is no longer going, or you’re no longer an organizer.');
}
