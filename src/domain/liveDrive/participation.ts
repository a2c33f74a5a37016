import type { CoverageGap, DriverAlert, DriverAlertInput, LiveDrive, LivePosition, Participant } from '../apiTypes';
import type { DrivePlan } from './drivePlan';
import { createSharingState, type SharingState } from './sharing';

/** A car's last known position. */
export interface CarPosition extends Pick<LivePosition, 'lat' | 'lon' | 'speedKmh' | 'headingDeg' | 'route'> {
  /** The time of the fix, converted to this phone's clock. */
  timeMs: number;
  /** The same time by the server's clock. The user's own position has none. */
  serverTimeMs?: number;
}

/** Everything that a phone knows about the live drive it is in. It is plain JSON, which is stored across restarts. */
export interface Participation {
  drive: Pick<LiveDrive, 'id' | 'title' | 'groupId' | 'eventId'>;
  userId: string;
  joinedAtMs: number;
  /** Null for a group's drive without an event. */
  plan: DrivePlan | null;
  /** 'requested' until the server has answered the first join. */
  admission: 'requested' | 'waiting' | 'admitted';
  /** Null while there is no connection. */
  connectedAtMs: number | null;
  lastFrameAtMs: number;

  sharing: SharingState;
  hasRecentFix: boolean;

  participants: Participant[];
  positions: Partial<Record<string, CarPosition>>;
  /** The ids of the users on the route, front car first. */
  roadOrder: string[];
  coverageGaps: CoverageGap[];

  alerts: DriverAlert[];
  unsentAlerts: DriverAlertInput[];
  /** Cleared for everyone by this user. The server may not have been told yet. */
  clearedAlertIds: string[];
  /** No longer shown large on this phone. */
  dismissedAlertIds: string[];
  /** The keys of the announcements that were spoken and still apply. */
  announcedKeys: string[];
}

export function createParticipation(
  { id, title, groupId, eventId }: Participation['drive'],
  userId: string,
  plan: DrivePlan | null,
  nowMs: number,
): Participation {
  return {
    drive: { id, title, groupId, eventId },
    userId,
    joinedAtMs: nowMs,
    plan,
    admission: 'requested',
    connectedAtMs: null,
    lastFrameAtMs: nowMs,
    sharing: createSharingState(plan ? 'onTheWay' : 'sharing'),
    hasRecentFix: false,
    participants: [],
    positions: {},
    roadOrder: [],
    coverageGaps: [],
    alerts: [],
    unsentAlerts: [],
    clearedAlertIds: [],
    dismissedAlertIds: [],
    announcedKeys: [],
  };
}

export function findParticipant({ participants }: Participation, userId: string): Participant | undefined {
  return participants.find(({ user }) => user.id === userId);
}

/** Whether the user is the drive's starter or an organizer. */
export function canManageDrive(participation: Participation): boolean {
  return findParticipant(participation, participation.userId)?.canManage ?? false;
}

/** A lead or an organizer can call a regroup and clear other drivers' alerts. */
export function canLead(participation: Participation): boolean {
  return canManageDrive(participation) || findParticipant(participation, participation.userId)?.role === 'lead';
}

/** Returns the waiting participants, if the user can admit them. */
export function listAdmissionRequests(participation: Participation): Participant[] {
  return canManageDrive(participation) ? participation.participants.filter(({ status }) => status === 'waiting') : [];
}

/** Without a connection the others' silence means nothing, so they are judged as of the last frame. */
export function getObservationTimeMs({ connectedAtMs, lastFrameAtMs }: Participation, nowMs: number): number {
  return connectedAtMs === null ? lastFrameAtMs : nowMs;
}
