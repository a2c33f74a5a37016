import type { DriverAlertType, ServerFrame } from '@/domain/apiTypes';
import { toLatLon } from '@/domain/geometry';
import { classifySpeed } from '@/domain/liveDrive/convoy';
import type { DrivePlan } from '@/domain/liveDrive/drivePlan';
import { applySharingState } from '@/domain/liveDrive/ownPosition';
import { findParticipant, type Participation } from '@/domain/liveDrive/participation';
import { applyServerFrame } from '@/domain/liveDrive/serverFrames';
import { advanceSharing, startSharing } from '@/domain/liveDrive/sharing';
import type { LocationFix } from '@/domain/locationFix';
import { buildRouteIndex, type RouteIndex } from '@/domain/routeIndex';
import { initialRouteProgress } from '@/domain/routeProgress';
import type { Socket } from '../device/socket';
import { describeAdmission, planAnnouncements, sharingAnnouncements } from './announcements';
import { LiveConnection, measureElapsedMs } from './liveConnection';

export interface LiveDriveClientOptions {
  openSocket: () => Socket;
  speak?: (text: string) => void;
  onChange?: (participation: Participation, previous: Participation) => void;
  /** The server knows a newer version of the event than the plan's. Repeats until replacePlan is called with it. */
  onPlanOutdated?: () => void;
  onHandshakeFailure?: () => void;
  /** The drive refused or dropped this phone. The client has stopped. */
  onTermination?: (errorCode: string) => void;
}

// Just under 3 s, so that every third fix is sent although callbacks are not exactly a second apart.
const POSITION_INTERVAL_MS = 2800;
const MAX_FIX_ACCURACY_M = 100;
// The first fix can be a cached one, from wherever the phone was last used. The margin allows for a wrong phone clock.
const MAX_FIX_AGE_AT_JOIN_MS = 6 * 60_000;
const RECENT_FIX_AGE_MS = 15_000;
const PLAN_RETRY_INTERVAL_MS = 30_000;
const MAX_DRIVE_DURATION_MS = 12 * 60 * 60_000;

/** One phone's side of one live drive. It needs no timer, React or device module: fixes alone keep it running. */
export class LiveDriveClient {
  private readonly connection: LiveConnection;
  private route: RouteIndex | null;
  private isStopped = false;
  private lastFixAtMs = 0;
  private lastSendAtMs = 0;
  private lastSentFixAtMs = 0;
  private lastSentSpeedKmh = 0;
  private orderingTimeMs = 0;
  private serverEventVersion = 0;
  private lastPlanRequestAtMs = 0;

  constructor(
    private state: Participation,
    private readonly options: LiveDriveClientOptions,
  ) {
    this.route = indexRoute(state.plan);
    this.connection = new LiveConnection({
      openSocket: options.openSocket,
      onOpen: () => {
        const type = this.state.admission === 'requested' ? 'join' : 'rejoin';
        this.connection.sendFrame({ type, liveDriveId: this.state.drive.id });
      },
      onFrame: (frame) => this.handleFrame(frame),
      onClose: (wasOpen) => {
        this.updateState({ connectedAtMs: null });
        if (!wasOpen) options.onHandshakeFailure?.();
      },
    });
  }

  getParticipation(): Participation {
    return this.state;
  }

  handleFixes(fixes: readonly LocationFix[]): void {
    const minTimestampMs = Math.min(this.state.joinedAtMs, Date.now()) - MAX_FIX_AGE_AT_JOIN_MS;
    const usableFixes = fixes.filter(
      ({ accuracyM, timestampMs }) => (accuracyM ?? 0) <= MAX_FIX_ACCURACY_M && timestampMs >= minTimestampMs,
    );
    if (usableFixes.length > 0 && !this.isStopped) this.applyFixes(usableFixes);
    this.runDueWork();
  }

  /** Reconnects, sends and speaks as needed. Fixes call it, and a timer covers the time without fixes. */
  runDueWork(): void {
    if (this.isStopped) return;
    if (Date.now() - this.state.joinedAtMs >= MAX_DRIVE_DURATION_MS) return this.terminateDrive('live_drive_ended');
    const hasRecentFix = measureElapsedMs(this.lastFixAtMs) < RECENT_FIX_AGE_MS;
    if (hasRecentFix !== this.state.hasRecentFix) this.updateState({ hasRecentFix });
    this.connection.maintainSocket();
    this.sendDuePosition();
    this.requestDuePlan();
    this.speakAnnouncements();
  }

  handleNetworkChange(isOnline: boolean): void {
    if (!this.isStopped) this.connection.handleNetworkChange(isOnline);
  }

  startSharing(): void {
    this.updateState({ sharing: startSharing(this.state.sharing) });
    const { lastFix } = this.state.sharing;
    if (lastFix && this.state.hasRecentFix) this.handleFixes([lastFix]);
  }

  replacePlan(plan: DrivePlan): void {
    if (plan.routeVersion === this.state.plan?.routeVersion) return this.updateState({ plan });
    this.route = indexRoute(plan);
    this.updateState({ plan, sharing: { ...this.state.sharing, progress: initialRouteProgress } });
  }

  raiseAlert(id: string, type: DriverAlertType): void {
    const position = type === 'hazard' ? this.state.positions[this.state.userId] : undefined;
    const alert = { id, type, location: position && { lat: position.lat, lon: position.lon, route: position.route } };
    const olderAlerts = this.state.unsentAlerts.filter((other) => other.type !== type || type === 'hazard');
    this.updateState({ unsentAlerts: [...olderAlerts, alert] });
    this.connection.sendFrame({ type: 'alert', alert });
  }

  clearAlert(alertId: string): void {
    const { unsentAlerts, clearedAlertIds } = this.state;
    this.updateState({
      unsentAlerts: unsentAlerts.filter(({ id }) => id !== alertId),
      clearedAlertIds: [...clearedAlertIds, alertId],
    });
    this.connection.sendFrame({ type: 'clearAlert', alertId });
  }

  dismissAlert(alertId: string): void {
    this.updateState({ dismissedAlertIds: [...this.state.dismissedAlertIds, alertId] });
  }

  leaveDrive(): void {
    this.connection.sendFrame({ type: 'leave' });
    this.stopClient();
  }

  private stopClient(): void {
    this.isStopped = true;
    this.connection.closeSocket();
  }

  private terminateDrive(errorCode: string): void {
    this.stopClient();
    this.options.onTermination?.(errorCode);
  }

  private updateState(change: Partial<Participation>): void {
    const previous = this.state;
    this.state = { ...previous, ...change };
    if (!this.isStopped) this.options.onChange?.(this.state, previous);
  }

  private applyFixes(fixes: LocationFix[]): void {
    const { plan, positions, userId, sharing: previous } = this.state;
    const otherCarPositions = Object.entries(positions).flatMap(([id, position]) =>
      position && id !== userId ? [toLatLon(position)] : [],
    );
    const context = { meetingPoint: plan?.meetingPoint ?? null, route: this.route, otherCarPositions };
    const sharing = fixes.reduce((state, fix) => advanceSharing(state, fix, context), previous);
    this.lastFixAtMs = Date.now();
    this.updateState(applySharingState(this.state, sharing, this.lastFixAtMs));

    const announcement = sharing.status !== previous.status && sharingAnnouncements[sharing.status];
    if (announcement && this.state.admission !== 'waiting') this.options.speak?.(announcement);
    if (sharing.status !== previous.status || sharing.hasArrived !== previous.hasArrived) this.sendStatus();
  }

  private handleFrame(frame: ServerFrame): void {
    if (frame.type === 'error' && frame.isTerminal) return this.terminateDrive(frame.code);
    const wasWaiting = this.state.admission === 'waiting';
    this.updateState(applyServerFrame(this.state, frame, Date.now()));
    if (frame.type === 'snapshot') {
      if (wasWaiting) this.options.speak?.(describeAdmission(this.state.sharing.status));
      this.sendBacklog();
      this.serverEventVersion = frame.eventVersion ?? 0;
      this.lastPlanRequestAtMs = 0;
      this.requestDuePlan();
    }
    if (frame.type === 'snapshot' || frame.type === 'update') this.speakAnnouncements();
  }

  private requestDuePlan(): void {
    const isPlanOutdated = this.serverEventVersion > (this.state.plan?.eventVersion ?? 0);
    if (!isPlanOutdated || measureElapsedMs(this.lastPlanRequestAtMs) < PLAN_RETRY_INTERVAL_MS) return;
    this.lastPlanRequestAtMs = Date.now();
    this.options.onPlanOutdated?.();
  }

  private canSend(): boolean {
    return this.state.admission === 'admitted' && this.state.connectedAtMs !== null;
  }

  /** Sends what happened without a connection, beginning with the newest position. Older positions are never sent. */
  private sendBacklog(): void {
    this.sendPosition();
    this.sendStatus();
    const { unsentAlerts, alerts, clearedAlertIds } = this.state;
    for (const alert of unsentAlerts) this.connection.sendFrame({ type: 'alert', alert });
    for (const { id } of alerts) {
      if (clearedAlertIds.includes(id)) this.connection.sendFrame({ type: 'clearAlert', alertId: id });
    }
  }

  private sendDuePosition(): void {
    const ownPosition = this.state.positions[this.state.userId];
    const hasNewFix = this.lastFixAtMs !== this.lastSentFixAtMs;
    if (!ownPosition || !hasNewFix) return;
    const hasStartedOrStopped = classifySpeed(ownPosition.speedKmh) !== classifySpeed(this.lastSentSpeedKmh);
    if (hasStartedOrStopped || measureElapsedMs(this.lastSendAtMs) >= POSITION_INTERVAL_MS) this.sendPosition();
  }

  private sendPosition(): void {
    const ownPosition = this.state.positions[this.state.userId];
    if (!ownPosition || !this.canSend()) return;
    const { timeMs, ...position } = ownPosition;
    this.lastSendAtMs = Date.now();
    this.lastSentFixAtMs = this.lastFixAtMs;
    this.lastSentSpeedKmh = position.speedKmh;
    // The server orders positions by ts, so it must rise even if the phone's clock is set back.
    this.orderingTimeMs = Math.max(this.orderingTimeMs + 1, timeMs);
    const ts = new Date(this.orderingTimeMs).toISOString();
    this.connection.sendFrame({
      type: 'position',
      position: { ...position, ts, ageMs: Math.max(0, Date.now() - timeMs) },
    });
  }

  private sendStatus(): void {
    const { status, hasArrived } = this.state.sharing;
    const serverCopy = findParticipant(this.state, this.state.userId);
    if (!serverCopy || !this.canSend()) return;
    if (hasArrived && !serverCopy.hasArrived) this.connection.sendFrame({ type: 'checkIn' });
    if (status === serverCopy.status) return;
    if (status === 'paused') this.connection.sendFrame({ type: 'pause' });
    if (status === 'finished') this.connection.sendFrame({ type: 'finish' });
  }

  private speakAnnouncements(): void {
    const { texts, announcedKeys } = planAnnouncements(this.state, Date.now());
    if (texts.length > 0 || announcedKeys.length !== this.state.announcedKeys.length)
      this.updateState({ announcedKeys });
    for (const text of texts) this.options.speak?.(text);
  }
}

function indexRoute(plan: DrivePlan | null): RouteIndex | null {
  return plan?.route ? buildRouteIndex(plan.route.geometry) : null;
}
