import { openAsBlob } from 'node:fs';
import type { GroupInput, Media } from '@/domain/apiTypes';
import { joinGroup, setMemberRole } from '@/services/api/groups';
import { createTestGroup } from '@/testing/testGroup';
import type { Community, DriverKey, SeedDriver } from './community';

interface SampleGroup extends GroupInput {
  /** A file in assets/covers. Uploading it gives each sample group a different cover. */
  coverName: string;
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
    coverName: 'dawn',
    owner: 'alex',
    members: ['priya', 'tom', 'mia', 'kai', 'sofia', 'jonas', 'elena', 'marc', 'nadia', 'oliver', 'chloe'],
    organizer: 'priya',
    requesters: ['sara', 'ken'],
  },
  {
    name: 'Night Owls',
    description: 'Empty roads and a flask of coffee, whenever the sky is clear.',
    privacy: 'private',
    coverName: 'night',
    owner: 'kai',
    members: ['alex', 'mia', 'nadia', 'jonas', 'priya'],
  },
  {
    name: 'Air-Cooled Andorra',
    description: 'Classics, coffee and cols',
    privacy: 'public',
    coverName: 'alpine',
    owner: 'tom',
    members: ['marc', 'priya', 'elena', 'oliver', 'jonas', 'sofia', 'chloe', 'ken'],
    organizer: 'marc',
  },
  {
    name: 'Hot Hatch Society',
    description: 'Evening runs, every other week',
    privacy: 'public',
    coverName: 'dusk',
    owner: 'mia',
    members: ['kai', 'nadia', 'ken', 'chloe', 'oliver', 'tom'],
  },
  {
    name: 'Sunday Grand Tourers',
    description: 'Long lunches, the long way round',
    privacy: 'public',
    coverName: 'forest',
    owner: 'elena',
    members: ['sofia', 'marc', 'oliver'],
  },
];

async function uploadCover({ api }: SeedDriver, coverName: string): Promise<string> {
  const form = new FormData();
  form.append('file', await openAsBlob(`assets/covers/${coverName}.jpg`));
  return (await api.post<Media>('/media', form)).data.url;
}

export async function seedGroups({ drivers }: Community): Promise<void> {
  for (const { coverName, owner, members, organizer, requesters = [], ...input } of sampleGroups) {
    const coverUrl = await uploadCover(drivers[owner], coverName);
    const memberDrivers = members.map((key) => drivers[key]);
    const group = await createTestGroup(drivers[owner], memberDrivers, { ...input, coverUrl });
    if (organizer) await setMemberRole(drivers[owner].api, group.id, drivers[organizer].user.id, 'organizer');
    for (const key of requesters) await joinGroup(drivers[key].api, group.id);
  }
}
