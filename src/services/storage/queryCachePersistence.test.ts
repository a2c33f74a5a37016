import { waitFor } from '@testing-library/react-native';
import { openMemorySqlConnection } from '@/testing/memorySqlConnection';
import { ApiError } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { LocalDatabase } from './localDatabase';
import { createQueryCachePersistence } from './queryCachePersistence';

async function launchCache(database: LocalDatabase, userId: string) {
  const queryClient = createQueryClient();
  const persistence = createQueryCachePersistence(queryClient, database);
  await persistence.activate(userId);
  return { queryClient, persistence };
}

async function saveGroups() {
  const database = new LocalDatabase(openMemorySqlConnection);
  const { queryClient, persistence } = await launchCache(database, 'alex');
  queryClient.setQueryData(['groups'], ['Night Owls']);
  await waitFor(async () =>
    expect(JSON.stringify(await database.readRows('SELECT * FROM cached_queries'))).toContain('Night Owls'),
  );
  return { database, queryClient, persistence };
}

async function readGroupsAfterRestart(database: LocalDatabase, userId: string) {
  return (await launchCache(database, userId)).queryClient.getQueryData(['groups']);
}

it('restores saved responses after a restart', async () => {
  const { database } = await saveGroups();

  expect(await readGroupsAfterRestart(database, 'alex')).toEqual(['Night Owls']);
});

it.each([
  ['keeps', null, ['Night Owls']],
  ['deletes', 404, undefined],
])('%s a response whose refetch fails with status %s', async (_outcome, status, expected) => {
  const { database, queryClient } = await saveGroups();
  const error = new ApiError({ code: 'failure', message: 'refetch failed' }, status);

  await queryClient.prefetchQuery({
    queryKey: ['groups'],
    queryFn: () => Promise.reject(error),
    staleTime: 0,
    retry: false,
  });

  expect(await readGroupsAfterRestart(database, 'alex')).toEqual(expected);
});

it('does not restore another user’s responses', async () => {
  const { database } = await saveGroups();

  expect(await readGroupsAfterRestart(database, 'tom')).toBeUndefined();
});

it('deletes saved responses at sign-out', async () => {
  const { database, persistence } = await saveGroups();

  await persistence.deactivate('alex', 'userRequest');

  expect(await readGroupsAfterRestart(database, 'alex')).toBeUndefined();
});
