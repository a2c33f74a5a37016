import dayjs from 'dayjs';
import type { DriveSession, Sample } from '../apiTypes';
import { buildTrackLines } from './trackLines';
import { calculateTrackStats, type TrackTotals } from './trackTotals';

export const MAX_SESSION_TITLE_LENGTH = 80;
const PREVIEW_TOLERANCE_PER_DISTANCE = 1 / 400;

/** What is known about a session when its recording starts. */
export interface SessionTags {
  title?: string;
  carId?: string;
  routeId?: string;
}

function buildDefaultTitle(startedAtMs: number): string {
  const startedAt = dayjs(startedAtMs);
  const dayPart = ['night', 'morning', 'afternoon', 'evening'][Math.floor(startedAt.hour() / 6)];
  return `${startedAt.format('dddd')} ${dayPart} drive`;
}

/** Returns the session as it is shown until the server has stored it. */
export function buildFinishedSession(
  id: string,
  { title, carId, routeId }: SessionTags,
  totals: TrackTotals,
  previewSamples: readonly Sample[],
): DriveSession {
  const titleCharacters = Array.from(title?.trim() || buildDefaultTitle(totals.startedAtMs));
  return {
    id,
    carId,
    routeId,
    title: titleCharacters.slice(0, MAX_SESSION_TITLE_LENGTH).join(''),
    state: 'finished',
    startedAt: new Date(totals.startedAtMs).toISOString(),
    endedAt: new Date(totals.endedAtMs).toISOString(),
    ...calculateTrackStats(totals),
    hasDuplicateDistance: false,
    previewSegments: buildTrackLines(previewSamples, totals.distanceM * PREVIEW_TOLERANCE_PER_DISTANCE),
  };
}
