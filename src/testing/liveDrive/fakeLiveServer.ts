import type {
  ClientFrame,
  CoverageGap,
  DriverAlert,
  LivePosition,
  LivePositionInput,
  Participant,
  ServerFrame,
} from '@/domain/apiTypes';
import type { DrivePlan } from '@/domain/liveDrive/drivePlan';
import { createParticipation } from '@/domain/liveDrive/participation';
import type { RouteIndex } from '@/domain/routeIndex';
import type { Socket } from '@/services/device/socket';
import { SimulatedDriver } from './simulatedDriver';

export const FAKE_DRIVE = { id: 'drive', title: 'Breakfast Run' };
const MIN_COVERAGE_GAP_MS = 20_000;
const statusesByFrameType = { pause: 'paused', finish: 'finished', leave: 'left' } as const;

export function buildTestPlan({ points, lengthM }: RouteIndex): DrivePlan {
  const route = {
    name: 'Loop',
    geometry: [...points],
    distanceKm: lengthM / 1000,
    durationMin: 60,
    curvinessScore: 90,
    maneuvers: [],
  };
  return { eventVersion: 1, routeVersion: 1, meetingPoint: points[0], route, stops: [], runGroups: [] };
}

/** An in-process emitter for one drive, for tests on Jest's clock. It checks no access and uses no timer. */
export class FakeLiveServer {
  /** The server's clock minus the phones' clock. */
  clockOffsetMs = 0;
  /** If set, only this user receives position frames, which makes a long simulation much faster. */
  observerId: string | null = null;
  readonly receivedFrames: ClientFrame[] = [];
  readonly participants = new Map<string, Participant>();
  private alerts: DriverAlert[] = [];
  private readonly sockets = new Map<string, WebSocket>();
  private readonly positions = new Map<string, LivePosition>();
  private readonly coverageGaps: CoverageGap[] = [];
  private readonly newPositions: LivePosition[] = [];
  private readonly newCoverageGaps: CoverageGap[] = [];
  private readonly deliveries: (() => void)[] = [];

  constructor(private readonly plan: DrivePlan | null = null) {}

  addParticipant(userId: string, details: Partial<Participant> = {}): void {
    const status = this.plan ? 'onTheWay' : 'sharing';
    this.participants.set(userId, {
      user: { id: userId, displayName: userId },
      status,
      hasArrived: false,
      canManage: false,
      ...details,
    });
    this.updateParticipant(userId, {});
  }

  /** Returns a driver who has joined. userId is also their name. */
  addDriver(userId: string, details: Partial<Participant> = {}, plan = this.plan): SimulatedDriver {
    this.addParticipant(userId, details);
    const driver = new SimulatedDriver(createParticipation(FAKE_DRIVE, userId, plan, Date.now()), () =>
      this.openSocket(userId),
    );
    driver.client.runDueWork();
    this.flushFrames();
    return driver;
  }

  openSocket(userId: string): Socket {
    const socket = {
      send: (data: string) => void this.deliveries.push(() => this.handleFrame(userId, socket, JSON.parse(data))),
      close: () => void (this.sockets.get(userId) === socket && this.sockets.delete(userId)),
    } as WebSocket;
    this.deliveries.push(() => socket.onopen?.({} as Event));
    return socket;
  }

  /** Delivers everything in flight, then the new positions. */
  flushFrames(): void {
    this.runDeliveries();
    if (this.newPositions.length === 0) return;
    const [positions, coverageGaps] = [this.newPositions.splice(0), this.newCoverageGaps.splice(0)];
    this.broadcastFrame({ type: 'position', serverTime: this.getServerTime(), positions, coverageGaps });
    this.runDeliveries();
  }

  /** Closes every socket and forgets every position. */
  restartServer(): void {
    this.positions.clear();
    for (const socket of [...this.sockets.values()]) socket.onclose?.({} as CloseEvent);
  }

  broadcastFrame(frame: ServerFrame): void {
    for (const [userId, socket] of this.sockets) {
      if (frame.type !== 'position' || userId === (this.observerId ?? userId)) this.sendFrame(socket, frame);
    }
  }

  recordPosition(userId: string, { ageMs = 0, ...input }: LivePositionInput): void {
    const position = { ...input, userId, ts: this.getServerTime(ageMs) };
    const previous = this.positions.get(userId);
    const durationMs = previous ? Date.parse(position.ts) - Date.parse(previous.ts) : 0;
    if (previous?.route && position.route && durationMs >= MIN_COVERAGE_GAP_MS) {
      const { routeVersion, routeProgressM: endProgressM } = position.route;
      const gap = { userId, routeVersion, startProgressM: previous.route.routeProgressM, endProgressM, durationMs };
      this.coverageGaps.push(gap);
      this.newCoverageGaps.push(gap);
    }
    if (this.participants.get(userId)?.status !== 'sharing') this.updateParticipant(userId, { status: 'sharing' });
    this.positions.set(userId, position);
    this.newPositions.push(position);
  }

  private handleFrame(userId: string, socket: WebSocket, frame: ClientFrame): void {
    this.receivedFrames.push(frame);
    switch (frame.type) {
      case 'join':
      case 'rejoin':
        this.sockets.set(userId, socket);
        return this.sendFrame(socket, this.buildSnapshot());
      case 'heartbeat':
        return this.sendFrame(socket, { type: 'heartbeat' });
      case 'position':
        return this.recordPosition(userId, frame.position!);
      case 'checkIn':
        return this.updateParticipant(userId, { hasArrived: true });
      case 'alert':
      case 'clearAlert':
        this.alerts = this.alerts.filter(({ id }) => id !== (frame.alertId ?? frame.alert?.id));
        if (frame.alert) this.alerts.push({ ...frame.alert, senderId: userId });
        this.updateParticipant(userId, {});
        return frame.alert && this.sendFrame(socket, { type: 'alertReceipt', alertId: frame.alert.id });
      default:
        this.positions.delete(userId);
        return this.updateParticipant(userId, { status: statusesByFrameType[frame.type] });
    }
  }

  private buildSnapshot(): ServerFrame {
    const { alerts, coverageGaps } = this;
    const [participants, positions] = [[...this.participants.values()], [...this.positions.values()]];
    const header = {
      liveDriveId: FAKE_DRIVE.id,
      eventVersion: this.plan?.eventVersion,
      serverTime: this.getServerTime(),
    };
    return { type: 'snapshot', ...header, participants, positions, coverageGaps, alerts };
  }

  private updateParticipant(userId: string, change: Partial<Participant>): void {
    const participant = Object.assign(this.participants.get(userId)!, change);
    this.broadcastFrame({ type: 'update', participants: [participant], alerts: this.alerts });
  }

  private sendFrame(socket: WebSocket, frame: ServerFrame): void {
    const data = JSON.stringify(frame);
    this.deliveries.push(() => socket.onmessage?.({ data } as MessageEvent));
  }

  private runDeliveries(): void {
    while (this.deliveries.length > 0) this.deliveries.shift()!();
  }

  private getServerTime(ageMs = 0): string {
    return new Date(Date.now() + this.clockOffsetMs - ageMs).toISOString();
  }
}
