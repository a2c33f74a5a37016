import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { Route, RouteCandidate, RouteGenerationInput, RouteGenerationQuota } from '@/domain/apiTypes';
import { hasErrorStatus } from '@/services/api/client';
import { generateRoutes, getRouteGenerationQuota } from '@/services/api/routes';
import { logError } from '@/utils/logError';
import { ScreenResults } from './screenResult';
import { useProGate } from './useProGate';
import { useServices } from './useServices';

const QUOTA_KEY = ['routes', 'quota'] as const;

export const generatedRouteResults = new ScreenResults<Route>();

export function useRouteGenerationQuota(): UseQueryResult<RouteGenerationQuota> {
  const { api } = useServices();
  return useQuery({ queryKey: QUOTA_KEY, queryFn: () => getRouteGenerationQuota(api) });
}

export interface RouteGenerator {
  /**
   * Opens the Paywall if the quota is used up, and continues after a purchase.
   * Resolves with undefined after a failure, which error then holds.
   */
  generateCandidates: (input: RouteGenerationInput) => Promise<RouteCandidate[] | undefined>;
  /** Clears error, and makes the next generation a new request instead of a retry. */
  resetRequest: () => void;
  isGenerating: boolean;
  error: Error | null;
}

export function useRouteGenerator(): RouteGenerator {
  const { api, queryClient } = useServices();
  const runWithPro = useProGate();
  // A retry repeats the id, so a generation whose response was lost counts once.
  const requestId = useRef<string | null>(null);
  const mutation = useMutation({
    mutationFn: (input: RouteGenerationInput) => generateRoutes(api, input),
    onSuccess: ({ quota }) => queryClient.setQueryData(QUOTA_KEY, quota),
    meta: { hasInlineError: true },
  });

  async function generateCandidates(input: RouteGenerationInput): Promise<RouteCandidate[] | undefined> {
    requestId.current ??= randomUUID();
    const request = { ...input, requestId: requestId.current };
    let candidates: RouteCandidate[] | undefined;

    async function sendRequest(): Promise<void> {
      candidates = (await mutation.mutateAsync(request)).candidates;
    }

    await sendRequest()
      .catch((error: unknown) => (hasErrorStatus(error, 402) ? runWithPro('routeQuota', sendRequest) : undefined))
      .catch(logError('generate routes after a purchase'));
    return candidates;
  }

  function resetRequest(): void {
    requestId.current = null;
    mutation.reset();
  }

  return { generateCandidates, resetRequest, isGenerating: mutation.isPending, error: mutation.error };
}
