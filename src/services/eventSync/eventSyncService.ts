import { focusManager, onlineManager } from '@tanstack/react-query';
import type { Event, EventSummary } from '@/domain/apiTypes';
import { findRsvp, hasEventEnded } from '@/domain/event';
import { usePreferencesStore } from '@/store/preferences.store';
import { logError } from '@/utils/logError';
import { createSerialQueue } from '@/utils/serialQueue';
import { hasErrorStatus } from '../api/client';
import { getEvent, listEvents, reportReadiness } from '../api/events';
import { invalidateResources } from '../api/queryClient';
import type { SignOutReason, UserScopedService } from '../auth/userScopedService';
import type { CoreServices } from '../coreServices';
import { CheckInQueue } from './checkInQueue';
import { buildReminders } from './eventReminders';
import { EventStorage } from './eventStorage';
import { logUnlessUnreachable } from './logUnlessUnreachable';

const SYNC_INTERVAL_MS = 2 * 60_000;
// RSVPs and the announcement change without a new version.
const MAX_COPY_AGE_MS = 15 * 60_000;
// A drive can run late. This is shorter than the retention of the phone numbers in an organizer's copy.
const RETENTION_AFTER_END_MS = 24 * 60 * 60_000;

export function getEventQueryKey(eventId: string): readonly ['events', 'detail', string] {
  return ['events', 'detail', eventId];
}

function shouldStoreEvent(event: Event): boolean {
  return (
    event.rsvpStatus !== undefined && !event.isCancelled && !hasEventEnded(event, Date.now() - RETENTION_AFTER_END_MS)
  );
}

/** Keeps the events that the user has an RSVP to on the phone, with a reminder for each. */
export class EventSyncService implements UserScopedService {
  readonly checkInQueue: CheckInQueue;
  private storage: EventStorage | null = null;
  private unsubscribers: (() => void)[] = [];
  private readonly enqueue = createSerialQueue();

  constructor(private readonly core: CoreServices) {
    this.checkInQueue = new CheckInQueue(core, async (eventId) => {
      // The response to a poll that started before the check-ins would hide them.
      await core.queryClient.cancelQueries({ queryKey: getEventQueryKey(eventId) });
      await this.reloadEvent(eventId);
    });
  }

  async activate(userId: string): Promise<void> {
    const storage = new EventStorage(this.core.database, userId);
    this.storage = storage;
    await storage.loadEvents();
    await this.checkInQueue.activate(userId);
    for (const event of storage.listEvents()) {
      if (shouldStoreEvent(event))
        this.core.queryClient.setQueryData(getEventQueryKey(event.id), event, { updatedAt: 0 });
      else await storage.deleteEvent(event.id);
    }
    const timer = setInterval(this.startSync, SYNC_INTERVAL_MS);
    this.unsubscribers = [
      () => clearInterval(timer),
      onlineManager.subscribe(this.startSync),
      focusManager.subscribe(this.startSync),
      this.core.device.reminders.subscribeToTaps((pendingLinkPath) =>
        usePreferencesStore.setState({ pendingLinkPath }),
      ),
    ];
    this.startSync();
  }

  async deactivate(userId: string, reason: SignOutReason): Promise<void> {
    for (const unsubscribe of this.unsubscribers.splice(0)) unsubscribe();
    const { storage } = this;
    this.storage = null;
    await this.checkInQueue.deactivate(userId, reason);
    await this.enqueue(async () => {
      await storage?.deleteAllEvents();
      await this.core.device.reminders.replaceReminders([]);
    });
  }

  /** Returns the stored copy without a request. */
  readEvent(eventId: string): Promise<Event | null> {
    return this.enqueue(() => Promise.resolve(this.storage?.findEvent(eventId) ?? null));
  }

  /** Fetches an event. Its stored copy and its reminder are updated in the background, ahead of any later readEvent. */
  async refreshEvent(eventId: string): Promise<Event> {
    const { storage } = this;
    try {
      const event = await getEvent(this.core.api, eventId);
      this.updateCopy(storage, eventId, shouldStoreEvent(event) ? event : null);
      return event;
    } catch (error) {
      if (hasErrorStatus(error, 404)) this.updateCopy(storage, eventId, null);
      throw error;
    }
  }

  /** Refreshes every event whose stored copy is missing, outdated or no longer listed by the server. */
  async syncEvents(): Promise<void> {
    const { storage } = this;
    if (!storage) return;
    const summaries = await this.listAttendedEvents();
    const outdatedEventIds = new Set([...summaries, ...storage.listEvents()].map((event) => event.id));
    for (const summary of summaries) {
      if (this.isCopyCurrent(storage, summary)) outdatedEventIds.delete(summary.id);
    }
    for (const eventId of outdatedEventIds) {
      if (storage !== this.storage) return;
      await this.reloadEvent(eventId);
    }
    if (outdatedEventIds.size > 0) invalidateResources(this.core.queryClient, ['events']);
    // The permission can have been granted in Settings since the last change.
    await this.enqueue(() => this.scheduleReminders());
  }

  async requestReminderPermission(): Promise<void> {
    await this.core.device.reminders.requestPermission();
    await this.enqueue(() => this.scheduleReminders());
  }

  private readonly startSync = (): void => {
    if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
    this.checkInQueue.sendCheckIns().catch(logUnlessUnreachable('send check-ins'));
    this.syncEvents().catch(logUnlessUnreachable('sync events'));
  };

  private isCopyCurrent(storage: EventStorage, summary: EventSummary): boolean {
    const copy = storage.findEvent(summary.id);
    if (!copy) return summary.isCancelled;
    const fetchedAtMs = this.core.queryClient.getQueryState(getEventQueryKey(copy.id))?.dataUpdatedAt ?? 0;
    return (
      copy.version === summary.version &&
      copy.rsvpStatus === summary.rsvpStatus &&
      copy.goingCount === summary.goingCount &&
      Date.now() - fetchedAtMs < MAX_COPY_AGE_MS &&
      !isUnreported(copy, storage.userId)
    );
  }

  /** refreshEvent, which also updates the query cache. A 404 only deletes the stored copy. */
  private async reloadEvent(eventId: string): Promise<void> {
    const { storage } = this;
    try {
      const event = await this.refreshEvent(eventId);
      if (storage === this.storage) this.core.queryClient.setQueryData(getEventQueryKey(eventId), event);
    } catch (error) {
      if (!hasErrorStatus(error, 404)) throw error;
    }
  }

  private async listAttendedEvents(cursor?: string): Promise<EventSummary[]> {
    const { items, nextCursor } = await listEvents(this.core.api, 'attending', cursor);
    return nextCursor === undefined ? items : [...items, ...(await this.listAttendedEvents(nextCursor))];
  }

  /** Stores event, or deletes the copy if it is null. A response that arrives after a sign-out is ignored. */
  private updateCopy(storage: EventStorage | null, eventId: string, event: Event | null): void {
    this.enqueue(async () => {
      if (!storage || storage !== this.storage) return;
      const copy = storage.findEvent(eventId);
      if (event && copy && event.version < copy.version) return;
      if (JSON.stringify(event) !== JSON.stringify(copy ?? null)) {
        await (event ? storage.saveEvent(event) : storage.deleteEvent(eventId));
        await this.scheduleReminders().catch(logError('schedule reminders'));
      }
      if (event && isUnreported(event, storage.userId)) {
        this.reportStoredVersion(event).catch(logUnlessUnreachable('report readiness'));
      }
    }).catch(logError('store event'));
  }

  private async reportStoredVersion({ id, version }: Event): Promise<void> {
    await reportReadiness(this.core.api, id, { storedEventVersion: version });
    await this.core.queryClient.invalidateQueries({ queryKey: getEventQueryKey(id) });
  }

  private async scheduleReminders(): Promise<void> {
    if (!this.storage) return;
    await this.core.device.reminders.replaceReminders(
      buildReminders(this.storage.listEvents(), this.storage.userId, Date.now()),
    );
  }
}

/** Whether the server did not yet know, when it sent event, that userId holds this version. */
function isUnreported(event: Event, userId: string): boolean {
  return findRsvp(event, userId)?.readiness?.hasCurrentVersion === false;
}

export function createEventSyncService(core: CoreServices): EventSyncService {
  // The stored copies replace the saved query cache, which would keep phone numbers for too long.
  core.queryClient.setQueryDefaults(['events', 'detail'], { meta: { isTransient: true } });
  return new EventSyncService(core);
}
