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
  /** Opens the Paywall if the quota is used up, and continues after a purchase. */
  generate: (input: RouteGenerationInput) => void;
  /** Discards the candidates or the error. Call it when the user changes the request. */
  reset: () => void;
  candidates: RouteCandidate[] | undefined;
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

  function generate(input: RouteGenerationInput): void {
    requestId.current ??= randomUUID();
    const request = { ...input, requestId: requestId.current };
    mutation.mutate(request, {
      onError(error) {
        if (!hasErrorStatus(error, 402)) return;
        runWithPro('routeQuota', () => mutation.mutateAsync(request)).catch(logError('generate routes'));
      },
    });
  }

  function reset(): void {
    requestId.current = null;
    mutation.reset();
  }

  return {
    generate,
    reset,
    candidates: mutation.data?.candidates,
    isGenerating: mutation.isPending,
    error: mutation.error,
  };
}
