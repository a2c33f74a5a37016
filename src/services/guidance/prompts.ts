import { isBendCue } from '@/domain/guidance/cues';
import type { CueInstruction, Instruction } from '@/domain/guidance/instruction';
import { describeCue, describeDirection, formatSpokenDistance } from '@/utils/guidanceText';
import { capitalizeText } from '@/utils/text';
import type { DistanceUnit } from '@/utils/units';

export interface Prompt {
  kind: Instruction['kind'];
  /** Increases along the route, so that a change of speed cannot repeat a prompt. */
  sequenceNumber: number;
  /** Null for a stage at which nothing is spoken. */
  text: string | null;
  /** Only a junction that is about to be missed may interrupt other speech, such as a live drive's signal. */
  isUrgent?: boolean;
}

const promptStages = ['distant', 'approaching', 'imminent'] as const;

type PromptStage = (typeof promptStages)[number];

const IMMINENT_LEAD = { minDistanceM: 60, seconds: 6 };
const APPROACHING_LEAD = { minDistanceM: 300, seconds: 22 };
const MIN_DISTANT_PROMPT_M = 1000;
// A nearer cue is announced together with the one before it.
const MIN_SEPARATE_CUE_GAP_M = 150;

export function buildPrompt(instruction: Instruction, speedMps: number, unit: DistanceUnit): Prompt {
  const { kind } = instruction;
  if (kind === 'arrived') return { kind, sequenceNumber: 0, text: 'You’ve reached the end of the route.' };
  if (kind === 'cue') {
    const stage = selectStage(instruction.distanceM, speedMps);
    const sequenceNumber = instruction.cueIndex * promptStages.length + promptStages.indexOf(stage);
    const isUrgent = stage === 'imminent' && !isBendCue(instruction.cue);
    return { kind, sequenceNumber, text: buildCueText(instruction, stage, unit), isUrgent };
  }
  const target = `${formatSpokenDistance(instruction.distanceM, unit)} ${describeDirection(instruction)}`;
  const text = kind === 'approach' ? `The route starts ${target}.` : `You’re off the route. Rejoin it ${target}.`;
  return { kind, sequenceNumber: 0, text };
}

export function isNewPrompt(prompt: Prompt, lastPrompt: Prompt | null): boolean {
  return prompt.kind !== lastPrompt?.kind || prompt.sequenceNumber > lastPrompt.sequenceNumber;
}

/** Returns what to speak for a new prompt, which can be empty. */
export function buildSpeech(prompt: Prompt, lastPrompt: Prompt | null): string {
  const hasRejoined = lastPrompt?.kind === 'offRoute' && prompt.kind === 'cue';
  return [hasRejoined && 'Back on the route.', prompt.text].filter(Boolean).join(' ');
}

function selectStage(distanceM: number, speedMps: number): PromptStage {
  if (distanceM <= Math.max(IMMINENT_LEAD.minDistanceM, speedMps * IMMINENT_LEAD.seconds)) return 'imminent';
  if (distanceM <= Math.max(APPROACHING_LEAD.minDistanceM, speedMps * APPROACHING_LEAD.seconds)) return 'approaching';
  return 'distant';
}

function buildCueText(
  { cue, nextCue, distanceM }: CueInstruction,
  stage: PromptStage,
  unit: DistanceUnit,
): string | null {
  if (stage === 'imminent') {
    if (cue.type === 'arrive') return null;
    const isNextCueClose = nextCue && nextCue.routeProgressM - cue.routeProgressM < MIN_SEPARATE_CUE_GAP_M;
    return `${capitalizeText(describeCue(cue))}${isNextCueClose ? `, then ${describeCue(nextCue)}` : ''}.`;
  }
  const minDistanceM = stage === 'distant' ? MIN_DISTANT_PROMPT_M : MIN_SEPARATE_CUE_GAP_M;
  if (isBendCue(cue) || distanceM < minDistanceM) return null;
  return `In ${formatSpokenDistance(distanceM, unit)}, ${describeCue(cue)}.`;
}
