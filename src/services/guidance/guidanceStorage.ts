import type { RouteLine } from '@/domain/apiTypes';
import { initialRouteProgress, type RouteProgress } from '@/domain/routeProgress';
import type { LocalDatabase } from '../storage/localDatabase';
import type { Prompt } from './prompts';

export interface GuidanceCheckpoint {
  progress: RouteProgress;
  lastPrompt: Prompt | null;
}

export const initialCheckpoint: GuidanceCheckpoint = { progress: initialRouteProgress, lastPrompt: null };

// The checkpoint has its own table, because updating a row rewrites all of it and the route is large.
const migrations = [
  `CREATE TABLE guided_routes (user_id TEXT PRIMARY KEY, route TEXT NOT NULL);
   CREATE TABLE guidance_checkpoints (
     user_id TEXT PRIMARY KEY REFERENCES guided_routes ON DELETE CASCADE,
     checkpoint TEXT NOT NULL
   );`,
];

export async function restoreGuidance(
  database: LocalDatabase,
  userId: string,
): Promise<{ route: RouteLine; checkpoint: GuidanceCheckpoint } | null> {
  await database.migrate('guidance', migrations);
  const [row] = await database.readRows<{ route: string; checkpoint: string | null }>(
    'SELECT route, checkpoint FROM guided_routes LEFT JOIN guidance_checkpoints USING (user_id) WHERE user_id = ?',
    [userId],
  );
  if (!row) return null;
  const checkpoint = row.checkpoint ? (JSON.parse(row.checkpoint) as GuidanceCheckpoint) : initialCheckpoint;
  return { route: JSON.parse(row.route) as RouteLine, checkpoint };
}

/** Replacing the row also deletes the previous route's checkpoint. */
export function writeGuidedRoute(database: LocalDatabase, userId: string, route: RouteLine): Promise<void> {
  return database.runStatement('REPLACE INTO guided_routes VALUES (?, ?)', [userId, JSON.stringify(route)]);
}

export function writeCheckpoint(
  database: LocalDatabase,
  userId: string,
  checkpoint: GuidanceCheckpoint,
): Promise<void> {
  return database.runStatement('REPLACE INTO guidance_checkpoints VALUES (?, ?)', [userId, JSON.stringify(checkpoint)]);
}

export function deleteGuidedRoute(database: LocalDatabase, userId: string): Promise<void> {
  return database.runStatement('DELETE FROM guided_routes WHERE user_id = ?', [userId]);
}
