import type { GroupInput } from '@/domain/apiTypes';
import { joinGroup, setMemberRole } from '@/services/api/groups';
import { createTestGroup } from '@/testing/testGroup';
import type { Community, DriverKey } from './community';

interface SampleGroup extends GroupInput {
  owner: DriverKey;
  members: DriverKey[];
  /** One of members. */
  organizer?: DriverKey;
  requesters?: DriverKey[];
}

const sampleGroups: SampleGroup[] = [
  {
    name: 'Pyrenees Roadsters',
    description:
      'Roof down, early start, breakfast at the top. We drive the high passes most Saturdays and wait for everyone.',
    privacy: 'private',
    owner: 'alex',
    members: ['priya', 'tom', 'mia', 'kai', 'sofia', 'jonas', 'elena', 'marc', 'nadia', 'oliver', 'chloe'],
    organizer: 'priya',
    requesters: ['sara', 'ken'],
  },
  {
    name: 'Night Owls',
    description: 'Empty roads and a flask of coffee, whenever the sky is clear.',
    privacy: 'private',
    owner: 'kai',
    members: ['alex', 'mia', 'nadia', 'jonas', 'priya'],
  },
  {
    name: 'Air-Cooled Andorra',
    description: 'Classics, coffee and cols',
    privacy: 'public',
    owner: 'tom',
    members: ['marc', 'priya', 'elena', 'oliver', 'jonas', 'sofia', 'chloe', 'ken'],
    organizer: 'marc',
  },
  {
    name: 'Hot Hatch Society',
    description: 'Evening runs, every other week',
    privacy: 'public',
    owner: 'mia',
    members: ['kai', 'nadia', 'ken', 'chloe', 'oliver', 'tom'],
  },
  {
    name: 'Sunday Grand Tourers',
    description: 'Long lunches, the long way round',
    privacy: 'public',
    owner: 'elena',
    members: ['sofia', 'marc', 'oliver'],
  },
];

export async function seedGroups({ drivers }: Community): Promise<void> {
  for (const { owner, members, organizer, requesters = [], ...input } of sampleGroups) {
    const group = await createTestGroup(
      drivers[owner],
      members.map((key) => drivers[key]),
      input,
    );
    if (organizer) await setMemberRole(drivers[owner].api, group.id, drivers[organizer].user.id, 'organizer');
    for (const key of requesters) await joinGroup(drivers[key].api, group.id);
  }
}
