import type { CoverageGap, Participant, PositionFrame, ServerFrame, SnapshotFrame } from '../apiTypes';
import { applySharingState } from './ownPosition';
import { findParticipant, type Participation } from './participation';
import { updateRoadOrder } from './roadOrder';

const MAX_COVERAGE_GAP_COUNT = 500;

/** Returns what the phone knows after frame, which arrived at nowMs. */
export function applyServerFrame(previous: Participation, frame: ServerFrame, nowMs: number): Participation {
  const state = { ...previous, lastFrameAtMs: nowMs };
  const connectedAtMs = previous.connectedAtMs ?? nowMs;
  switch (frame.type) {
    case 'waiting':
      return { ...state, connectedAtMs, admission: 'waiting' };
    case 'snapshot': {
      const joined = applyParticipants(
        { ...state, connectedAtMs, admission: 'admitted', alerts: frame.alerts },
        frame.participants,
      );
      return applyPositions(previous.admission === 'requested' ? restoreFinish(joined, nowMs) : joined, frame, nowMs);
    }
    case 'update':
      return applyParticipants(
        { ...state, alerts: frame.alerts },
        mergeByKey(state.participants, frame.participants, ({ user }) => user.id),
      );
    case 'position':
      return applyPositions(state, frame, nowMs);
    case 'alertReceipt':
      return { ...state, unsentAlerts: state.unsentAlerts.filter(({ id }) => id !== frame.alertId) };
    default:
      return state;
  }
}

/** A driver who finished, left and joins again to watch does not start sharing again. */
function restoreFinish(state: Participation, nowMs: number): Participation {
  if (findParticipant(state, state.userId)?.status !== 'finished') return state;
  return applySharingState(state, { ...state.sharing, status: 'finished' }, nowMs);
}

/** A restarted server has no positions, so the last known one of a car that is still sharing is kept. */
function applyParticipants(state: Participation, participants: Participant[]): Participation {
  const sharingUserIds = new Set(participants.filter(({ status }) => status === 'sharing').map(({ user }) => user.id));
  const positionEntries = Object.entries(state.positions).filter(
    ([userId]) => userId === state.userId || sharingUserIds.has(userId),
  );
  return { ...state, participants, positions: Object.fromEntries(positionEntries) };
}

function applyPositions(state: Participation, frame: SnapshotFrame | PositionFrame, nowMs: number): Participation {
  // An age is a difference of two server times, so neither phone's clock affects it.
  const clockOffsetMs = nowMs - Date.parse(frame.serverTime);
  const positions = { ...state.positions };
  for (const { userId, ts, lat, lon, speedKmh, headingDeg, route } of frame.positions) {
    const serverTimeMs = Date.parse(ts);
    if (userId === state.userId || serverTimeMs < (positions[userId]?.serverTimeMs ?? 0)) continue;
    positions[userId] = { lat, lon, speedKmh, headingDeg, route, serverTimeMs, timeMs: serverTimeMs + clockOffsetMs };
  }
  const coverageGaps = frame.coverageGaps?.length
    ? mergeByKey(state.coverageGaps, frame.coverageGaps, getGapKey).slice(-MAX_COVERAGE_GAP_COUNT)
    : state.coverageGaps;
  const updated = { ...state, positions, coverageGaps };
  return { ...updated, roadOrder: updateRoadOrder(updated, nowMs) };
}

function getGapKey({ userId, startProgressM }: CoverageGap): string {
  return `${userId}:${startProgressM}`;
}

/** Replaces items in their positions, and appends new ones. */
function mergeByKey<Item>(items: Item[], changedItems: Item[], getKey: (item: Item) => string): Item[] {
  return [...new Map([...items, ...changedItems].map((item) => [getKey(item), item])).values()];
}
