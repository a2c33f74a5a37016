import { useMemo } from 'react';
import type { MapLine } from '@/components/map';
import type { RouteSummary } from '@/domain/apiTypes';
import type { LatLon } from '@/domain/geometry';
import { roundPosition } from '@/domain/namedLocation';
import { useCommunityRoutes, useOwnRoutes } from '@/hooks/routes';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { fixedColors } from '@/theme';
import type { LayerVisibility } from './LayerChips';

const DIMMED_OPACITY = 0.35;

interface RouteLines {
  routes: RouteSummary[];
  lines: MapLine[];
}

/** Returns the user's routes above the community's nearest to center, and selectedRoute above both. */
export function useRouteLines(
  visibility: LayerVisibility,
  center: LatLon | null,
  selectedRoute: RouteSummary | null,
): RouteLines {
  const userId = useCurrentUser().id;
  const ownRoutes = useOwnRoutes().data;
  // About 10 km, so that a small pan sends no request.
  const communityRoutes = useCommunityRoutes(
    'nearest',
    visibility.communityRoutes && center ? roundPosition(center, 1) : null,
  ).data;

  return useMemo(() => {
    const routes: RouteSummary[] = [];
    if (visibility.communityRoutes && communityRoutes)
      routes.push(...communityRoutes.filter(({ owner }) => owner.id !== userId));
    if (visibility.ownRoutes && ownRoutes) routes.push(...ownRoutes);

    function buildLine({ id, geometry, owner }: RouteSummary): MapLine {
      const isOwn = owner.id === userId;
      return {
        id,
        points: geometry,
        color: isOwn ? fixedColors.routeBlue : fixedColors.routeTeal,
        width: isOwn ? 4.5 : 3,
      };
    }

    if (!selectedRoute) return { routes, lines: routes.map(buildLine) };
    const dimmedLines = routes
      .filter(({ id }) => id !== selectedRoute.id)
      .map((route) => ({ ...buildLine(route), opacity: DIMMED_OPACITY }));
    return { routes, lines: [...dimmedLines, { ...buildLine(selectedRoute), width: 5.5 }] };
  }, [visibility, ownRoutes, communityRoutes, selectedRoute, userId]);
}
