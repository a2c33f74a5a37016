import type { Maneuver, ManeuverType } from '../apiTypes';
import { calculateBearingDeg, calculateTurnDeg } from '../geometry';
import type { RouteIndex } from '../routeIndex';

const bendTypes = ['bendLeft', 'bendRight', 'hairpinLeft', 'hairpinRight'] as const;

export type BendType = (typeof bendTypes)[number];

export interface BendCue {
  type: BendType;
  routeProgressM: number;
}

/** A point of the route that the driver is told about. */
export type Cue = Maneuver | BendCue;

export type CueType = ManeuverType | BendType;

interface Bend {
  startM: number;
  endM: number;
  /** Positive to the right. */
  turnDeg: number;
}

// Bearings between nearer vertices are mostly position noise.
const MIN_VERTEX_SPACING_M = 10;
// The curvature of a 115 m radius.
const MIN_TURN_DEG_PER_M = 0.5;
const MAX_BEND_VERTEX_GAP_M = 50;
const MIN_SHARP_BEND_DEG = 75;
const MIN_HAIRPIN_DEG = 145;

export function isBendCue(cue: Cue): cue is BendCue {
  return bendTypes.some((type) => type === cue.type);
}

/** Returns the cues in route order, ending with the arrival. A line without maneuvers gets its sharp bends only. */
export function buildCues(route: RouteIndex, maneuvers: readonly Maneuver[]): Cue[] {
  const cues =
    maneuvers.length > 0
      ? maneuvers.filter(({ type }) => type !== 'depart' && type !== 'arrive')
      : findBends(route)
          .filter(({ turnDeg }) => Math.abs(turnDeg) >= MIN_SHARP_BEND_DEG)
          .map(convertBend);
  return [...cues, { type: 'arrive', routeProgressM: route.lengthM }];
}

function convertBend({ startM, turnDeg }: Bend): BendCue {
  const shape = Math.abs(turnDeg) >= MIN_HAIRPIN_DEG ? 'hairpin' : 'bend';
  return { type: `${shape}${turnDeg > 0 ? 'Right' : 'Left'}`, routeProgressM: startM };
}

/** Joins adjacent tight vertices that turn the same way. */
function findBends({ points, distancesM }: RouteIndex): Bend[] {
  const vertexIndexes = [0];
  for (const [index, distanceM] of distancesM.entries()) {
    const spacingM = distanceM - distancesM[vertexIndexes[vertexIndexes.length - 1]];
    if (spacingM >= MIN_VERTEX_SPACING_M) vertexIndexes.push(index);
  }
  const bends: Bend[] = [];
  for (let offset = 0; offset < vertexIndexes.length - 2; offset++) {
    const [previous, current, next] = vertexIndexes.slice(offset, offset + 3);
    const turnDeg = calculateTurnDeg(
      calculateBearingDeg(points[previous], points[current]),
      calculateBearingDeg(points[current], points[next]),
    );
    const vertexM = distancesM[current];
    const shorterLegM = Math.min(vertexM - distancesM[previous], distancesM[next] - vertexM);
    if (Math.abs(turnDeg) < shorterLegM * MIN_TURN_DEG_PER_M) continue;
    const bend = bends.at(-1);
    if (bend && bend.turnDeg * turnDeg > 0 && vertexM - bend.endM <= MAX_BEND_VERTEX_GAP_M) {
      bend.endM = vertexM;
      bend.turnDeg += turnDeg;
    } else {
      bends.push({ startM: vertexM, endM: vertexM, turnDeg });
    }
  }
  return bends;
}
