import { MutationCache, onlineManager, QueryClient } from '@tanstack/react-query';
import { showErrorToast } from '../feedback';
import { ApiError } from './client';

/** The first element of every query key. */
export type ResourceName =
  | 'account'
  | 'billing'
  | 'blocks'
  | 'cars'
  | 'driveSessions'
  | 'events'
  | 'geocoding'
  | 'groups'
  | 'leaderboards'
  | 'liveDrives'
  | 'location'
  | 'notifications'
  | 'profiles'
  | 'routes';

declare module '@tanstack/react-query' {
  interface Register {
    queryKey: readonly [ResourceName, ...unknown[]];
    queryMeta: {
      /** Keeps a large or short-lived result out of the cache that is saved on the phone. */
      isTransient?: boolean;
    };
    mutationMeta: {
      /** The resources to refetch after a success. */
      invalidates?: ResourceName[];
      /** Suppresses the error toast, because the caller shows the error itself. */
      hasInlineError?: boolean;
    };
  }
}

const STALE_TIME_MS = 10_000;

export function invalidateResources(queryClient: QueryClient, resourceNames: readonly ResourceName[]): void {
  for (const resourceName of resourceNames) void queryClient.invalidateQueries({ queryKey: [resourceName] });
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    // With networkMode 'always' an offline request fails visibly instead of waiting.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        gcTime: Infinity,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, { meta }) => invalidateResources(queryClient, meta?.invalidates ?? []),
      onError: (error, _variables, _context, { meta }) => {
        if (!meta?.hasInlineError) showErrorToast(error);
      },
    }),
  });
  return queryClient;
}

/** Options for a query whose result is neither saved on the phone nor kept after its screen closes. */
export const transientQueryOptions = { gcTime: 0, meta: { isTransient: true } } as const;

function shouldRetry(failureCount: number, error: Error): boolean {
  // After a timeout the user has waited long enough to be offered Retry.
  const isRetryable = error instanceof ApiError && error.isRetryable && error.code !== 'request_timeout';
  return isRetryable && failureCount < 1 && onlineManager.isOnline();
}
