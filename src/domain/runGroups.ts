import type { Event, RunGroupInput, RunGroupRole } from './apiTypes';

export const MAX_RUN_GROUP_COUNT = 20;
export const MAX_DEPARTURE_OFFSET_MIN = 240;
const DEFAULT_RUN_GROUP_SIZE = 8;
const DEFAULT_DEPARTURE_INTERVAL_MIN = 10;

/** Returns runGroups with an empty one at the end, under the first unused letter. */
export function appendRunGroup(runGroups: RunGroupInput[]): RunGroupInput[] {
  const names = Array.from({ length: runGroups.length + 1 }, (_, index) => `Group ${String.fromCharCode(65 + index)}`);
  const [name] = names.filter((candidate) => runGroups.every((runGroup) => runGroup.name !== candidate));
  const nextOffsetsMin = runGroups.map((runGroup) => runGroup.departureOffsetMin + DEFAULT_DEPARTURE_INTERVAL_MIN);
  const departureOffsetMin = Math.min(Math.max(0, ...nextOffsetsMin), MAX_DEPARTURE_OFFSET_MIN);
  return [...runGroups, { name, departureOffsetMin, userIds: [] }];
}

export function suggestRunGroupCount(carCount: number): number {
  // Each run group needs a lead and a sweep.
  const minCount = carCount >= 4 ? 2 : 1;
  return Math.min(Math.max(minCount, Math.ceil(carCount / DEFAULT_RUN_GROUP_SIZE)), MAX_RUN_GROUP_COUNT);
}

/** Distributes the cars that are going round-robin, organizers first, so that organizers become the leads. */
export function splitEvenly(event: Pick<Event, 'rsvpUserIds' | 'organizers'>, runGroupCount: number): RunGroupInput[] {
  const organizerIds = new Set(event.organizers.map((organizer) => organizer.id));
  const orderedUserIds = [
    ...event.rsvpUserIds.filter((userId) => organizerIds.has(userId)),
    ...event.rsvpUserIds.filter((userId) => !organizerIds.has(userId)),
  ];
  let runGroups: RunGroupInput[] = [];
  while (runGroups.length < runGroupCount) runGroups = appendRunGroup(runGroups);
  return runGroups.map((runGroup, runGroupIndex) => {
    const userIds = orderedUserIds.filter((_, index) => index % runGroupCount === runGroupIndex);
    const sweepUserId = userIds.length > 1 ? userIds[userIds.length - 1] : undefined;
    return { ...runGroup, userIds, leadUserId: userIds[0], sweepUserId };
  });
}

/** Returns the run groups of event in the form that replaces them. */
export function extractRunGroups({ runGroups, attendees }: Event): RunGroupInput[] {
  return runGroups.map(({ id, name, departureOffsetMin }) => {
    const members = attendees.filter((attendee) => attendee.runGroupId === id);
    return {
      name,
      departureOffsetMin,
      userIds: members.map((member) => member.user.id),
      leadUserId: members.find((member) => member.runGroupRole === 'lead')?.user.id,
      sweepUserId: members.find((member) => member.runGroupRole === 'sweep')?.user.id,
    };
  });
}

export function getRunGroupRole(runGroup: RunGroupInput | undefined, userId: string): RunGroupRole | undefined {
  if (runGroup?.leadUserId === userId) return 'lead';
  return runGroup?.sweepUserId === userId ? 'sweep' : undefined;
}

/** Puts userId into the run group at runGroupIndex with role, replacing the user's earlier run group and role. */
export function assignCar(
  runGroups: RunGroupInput[],
  userId: string,
  runGroupIndex: number,
  role?: RunGroupRole,
): RunGroupInput[] {
  return runGroups.map((previous, index) => {
    const runGroup = {
      ...previous,
      userIds: previous.userIds.filter((id) => id !== userId),
      leadUserId: previous.leadUserId === userId ? undefined : previous.leadUserId,
      sweepUserId: previous.sweepUserId === userId ? undefined : previous.sweepUserId,
    };
    if (index !== runGroupIndex) return runGroup;
    return {
      ...runGroup,
      userIds: [...runGroup.userIds, userId],
      ...(role === 'lead' && { leadUserId: userId }),
      ...(role === 'sweep' && { sweepUserId: userId }),
    };
  });
}

/** Sort key that puts the lead first and the sweep last. */
export function getRoleSortKey(role: RunGroupRole | undefined): number {
  return role === undefined ? 0 : { lead: -1, sweep: 1 }[role];
}
