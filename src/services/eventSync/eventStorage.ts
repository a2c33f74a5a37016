import type { Event } from '@/domain/apiTypes';
import { useStoredEventsStore } from '@/store/storedEvents.store';
import type { LocalDatabase } from '../storage/localDatabase';

const migrations = [
  `CREATE TABLE stored_events (
    user_id TEXT NOT NULL,
    event_id TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (user_id, event_id)
  )`,
];

/** One user's stored events: rows in SQLite, mirrored in useStoredEventsStore. */
export class EventStorage {
  constructor(
    private readonly database: LocalDatabase,
    readonly userId: string,
  ) {}

  async loadEvents(): Promise<void> {
    await this.database.migrate('eventSync', migrations);
    const rows = await this.database.readRows<{ content: string }>(
      'SELECT content FROM stored_events WHERE user_id = ?',
      [this.userId],
    );
    useStoredEventsStore.setState({ events: rows.map((row) => JSON.parse(row.content) as Event) });
  }

  listEvents(): readonly Event[] {
    return useStoredEventsStore.getState().events;
  }

  findEvent(eventId: string): Event | undefined {
    return this.listEvents().find((event) => event.id === eventId);
  }

  async saveEvent(event: Event): Promise<void> {
    await this.database.runStatement('REPLACE INTO stored_events VALUES (?, ?, ?)', [
      this.userId,
      event.id,
      JSON.stringify(event),
    ]);
    useStoredEventsStore.setState({ events: [...this.listOtherEvents(event.id), event] });
  }

  async deleteEvent(eventId: string): Promise<void> {
    await this.database.runStatement('DELETE FROM stored_events WHERE user_id = ? AND event_id = ?', [
      this.userId,
      eventId,
    ]);
    useStoredEventsStore.setState({ events: this.listOtherEvents(eventId) });
  }

  async deleteAllEvents(): Promise<void> {
    await this.database.runStatement('DELETE FROM stored_events WHERE user_id = ?', [this.userId]);
    useStoredEventsStore.setState({ events: [] });
  }

  private listOtherEvents(eventId: string): Event[] {
    return this.listEvents().filter((event) => event.id !== eventId);
  }
}
