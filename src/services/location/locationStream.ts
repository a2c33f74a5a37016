import type { LocationFix } from '@/domain/locationFix';
import { logError } from '@/utils/logError';
import { createSerialQueue } from '@/utils/serialQueue';
import type { LocationProvider } from '../device/location';

export interface LocationConsumer {
  needsFixes(): boolean;
  /** Receives new fixes in time order. It runs inside the background task and must not await the network. */
  handleFixes(fixes: LocationFix[]): Promise<void> | void;
}

type FixDelivery = (fixes: LocationFix[]) => Promise<void>;

// A fix this much older than the previous one means that the clock was set back, not that it was delivered late.
const CLOCK_CHANGE_THRESHOLD_MS = 60_000;

/** Feeds the single background location task to the recorder, guidance and the live connection. */
export class LocationStream {
  private readonly consumers: LocationConsumer[] = [];
  private readonly deliveries: FixDelivery[] = [];
  private readonly enqueueUpdate = createSerialQueue();
  private lastTimestampMs = 0;

  constructor(private readonly provider: LocationProvider) {}

  addConsumer(consumer: LocationConsumer): void {
    this.consumers.push(consumer);
    this.deliveries.push(createDelivery(consumer));
  }

  /** Starts or stops the task. Call it whenever a consumer's needsFixes changes. */
  synchronize(): Promise<void> {
    return this.enqueueUpdate(() =>
      this.consumers.some((consumer) => consumer.needsFixes())
        ? this.provider.startUpdates()
        : this.provider.stopUpdates(),
    );
  }

  /** The platform's callbacks can overlap and repeat fixes, so delivery is serialized and deduplicated. */
  async dispatchFixes(fixes: readonly LocationFix[]): Promise<void> {
    const newFixes = this.takeNewFixes(fixes);
    await Promise.all(this.deliveries.map((deliverFixes) => deliverFixes(newFixes)));
  }

  private takeNewFixes(fixes: readonly LocationFix[]): LocationFix[] {
    const newFixes: LocationFix[] = [];
    for (const fix of [...fixes].sort((first, second) => first.timestampMs - second.timestampMs)) {
      const lagMs = this.lastTimestampMs - fix.timestampMs;
      if (lagMs >= 0 && lagMs < CLOCK_CHANGE_THRESHOLD_MS) continue;
      this.lastTimestampMs = fix.timestampMs;
      newFixes.push(fix);
    }
    return newFixes;
  }
}

/** Each consumer has its own queue, so that sharing never waits for storage. Fixes that wait form one batch. */
function createDelivery(consumer: LocationConsumer): FixDelivery {
  const enqueue = createSerialQueue();
  let pendingFixes: LocationFix[] = [];

  async function deliverPendingFixes(): Promise<void> {
    const fixes = pendingFixes.splice(0);
    if (fixes.length > 0 && consumer.needsFixes()) await consumer.handleFixes(fixes);
  }

  return (fixes) => {
    pendingFixes = pendingFixes.concat(fixes);
    return enqueue(deliverPendingFixes).catch(logError('handle location fixes'));
  };
}
