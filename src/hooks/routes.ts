import { skipToken, useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import type { Route, RouteInput, RouteOrder, RoutePatch, RouteSummary } from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import { roundPosition } from '@/domain/namedLocation';
import type { ApiClient } from '@/services/api/client';
import * as routesApi from '@/services/api/routes';
import { showErrorToast } from '@/services/feedback';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const LISTS_KEY = ['routes', 'list'] as const;

function getRouteKey(routeId: string | undefined): ['routes', 'detail', string | undefined] {
  return ['routes', 'detail', routeId];
}

export function useRoute(routeId: string | undefined): UseQueryResult<Route> {
  const { api } = useServices();
  return useQuery({
    queryKey: getRouteKey(routeId),
    queryFn: routeId === undefined ? skipToken : () => routesApi.getRoute(api, routeId),
  });
}

export function useOwnRoutes(): PagedQuery<RouteSummary> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: [...LISTS_KEY, 'own'],
    fetchPage: (cursor) => routesApi.listOwnRoutes(api, cursor),
  });
}

/** The order 'nearest' waits for position. */
export function useCommunityRoutes(order: RouteOrder, position: LatLon | null): PagedQuery<RouteSummary> {
  const { api } = useServices();
  const isNearest = order === 'nearest';
  // About 1 km: the list stays still while the phone moves, and the server does not learn an address.
  const origin = isNearest && position ? roundPosition(position, 2) : null;
  return usePagedQuery({
    queryKey: [...LISTS_KEY, order, origin],
    fetchPage: (cursor) => routesApi.listCommunityRoutes(api, order, origin, cursor),
    enabled: !isNearest || origin !== null,
    isSearch: isNearest,
  });
}

/** Caches the route that saveRoute returns, so that its screen opens at once and later also offline. */
function useRouteMutation<Input>(
  saveRoute: (api: ApiClient, input: Input) => Promise<Route>,
  hasInlineError: boolean = false,
): UseMutationResult<Route, Error, Input> {
  const { api, queryClient } = useServices();
  return useMutation({
    mutationFn: (input) => saveRoute(api, input),
    onSuccess(route) {
      queryClient.setQueryData(getRouteKey(route.id), route);
      void queryClient.invalidateQueries({ queryKey: LISTS_KEY });
    },
    meta: { hasInlineError, invalidates: ['profiles'] },
  });
}

export function useCreateRoute(): UseMutationResult<Route, Error, RouteInput> {
  return useRouteMutation(routesApi.createRoute);
}

export function useCopyRoute(): UseMutationResult<Route, Error, string> {
  return useRouteMutation(routesApi.copyRoute);
}

export function useSaveRouteCandidate(): UseMutationResult<Route, Error, string> {
  return useRouteMutation(routesApi.saveRouteCandidate);
}

export function useUpdateRoute(
  routeId: string,
  { hasInlineError = false } = {},
): UseMutationResult<Route, Error, RoutePatch> {
  return useRouteMutation((api, patch) => routesApi.updateRoute(api, routeId, patch), hasInlineError);
}

export function useDeleteRoute(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (routeId) => routesApi.deleteRoute(api, routeId),
    meta: { invalidates: ['routes', 'profiles'] },
  });
}

export interface RouteImport {
  chooseFile: () => void;
  isImporting: boolean;
  error: Error | null;
}

export function useRouteImport(onImported: (route: Route) => void): RouteImport {
  const { device } = useServices();
  const { mutate, isPending, error } = useRouteMutation(routesApi.importRoute, true);

  function chooseFile(): void {
    device.filePicker.pickFile().then((file) => file && mutate(file, { onSuccess: onImported }), showErrorToast);
  }

  return { chooseFile, isImporting: isPending, error };
}
