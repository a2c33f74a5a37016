import { isBendCue, type Cue, type CueType } from '@/domain/guidance/cues';
import type { JoinInstruction } from '@/domain/guidance/instruction';
import { convertFromKm, convertFromMetres, type DistanceUnit } from './units';

const actionsByType: Record<CueType, string> = {
  depart: 'set off',
  straight: 'continue straight',
  slightLeft: 'bear left',
  left: 'turn left',
  sharpLeft: 'turn sharp left',
  slightRight: 'bear right',
  right: 'turn right',
  sharpRight: 'turn sharp right',
  keepLeft: 'keep left',
  keepRight: 'keep right',
  roundabout: 'go through the roundabout',
  arrive: 'arrive at the finish',
  bendLeft: 'sharp left bend',
  bendRight: 'sharp right bend',
  hairpinLeft: 'hairpin left',
  hairpinRight: 'hairpin right',
};

const compassDirections = ['north', 'north-east', 'east', 'south-east', 'south', 'south-west', 'west', 'north-west'];
const relativeDirections = ['ahead', 'to your right', 'behind you', 'to your left'];
const SPOKEN_DISTANCE_STEP = 50;

/** "turn right". */
export function describeCueAction(cue: Cue): string {
  return !isBendCue(cue) && cue.exitNumber ? `at the roundabout, take exit ${cue.exitNumber}` : actionsByType[cue.type];
}

/** "turn right onto CG-2". */
export function describeCue(cue: Cue): string {
  return !isBendCue(cue) && cue.roadName ? `${describeCueAction(cue)} onto ${cue.roadName}` : describeCueAction(cue);
}

function selectDirection(directions: readonly string[], angleDeg: number): string {
  return directions[Math.round(((angleDeg + 360) / 360) * directions.length) % directions.length];
}

/** "to your left", or "to the north" for a car without a heading. */
export function describeDirection({ turnDeg, bearingDeg }: JoinInstruction): string {
  if (turnDeg === null) return `to the ${selectDirection(compassDirections, bearingDeg)}`;
  return selectDirection(relativeDirections, turnDeg);
}

/** "300 metres", "1 kilometre" or "2.4 miles": speech engines misread the abbreviations. */
export function formatSpokenDistance(distanceM: number, unit: DistanceUnit): string {
  const distance = convertFromKm(distanceM / 1000, unit);
  if (distance < (unit === 'mi' ? 0.2 : 0.95)) {
    const stepCount = Math.max(1, Math.round(convertFromMetres(distanceM, unit) / SPOKEN_DISTANCE_STEP));
    return `${stepCount * SPOKEN_DISTANCE_STEP} ${unit === 'mi' ? 'feet' : 'metres'}`;
  }
  const roundedDistance = Number(distance.toFixed(distance < 10 ? 1 : 0));
  return `${roundedDistance} ${unit === 'mi' ? 'mile' : 'kilometre'}${roundedDistance === 1 ? '' : 's'}`;
}
