import type { NamedLocation } from '@/domain/namedLocation';
import type { LocationPickerOptions, LocationSearchOptions } from '@/hooks/useLocationPicker';
import type { ProReason } from '@/hooks/useProGate';
import { PaywallScreen } from '@/screens/billing/PaywallScreen';
import { SubscriptionScreen } from '@/screens/billing/SubscriptionScreen';
import { LocationPickerScreen } from '@/screens/map/LocationPickerScreen';
import { LocationSearchScreen } from '@/screens/map/LocationSearchScreen';
import { RouteDetailScreen } from '@/screens/route/RouteDetailScreen';
import { RouteGeneratorScreen } from '@/screens/route/RouteGeneratorScreen';
import { RouteMapScreen } from '@/screens/route/RouteMapScreen';
import { RouteRenameScreen } from '@/screens/route/RouteRenameScreen';
import { RoutesScreen } from '@/screens/route/RoutesScreen';
import type { RouteTable } from '../types';

/** A requestId identifies the caller that awaits the screen's result; see ScreenResults. */
export type RoutePlanningParamList = {
  LocationPicker: LocationPickerOptions & { requestId: number };
  LocationSearch: LocationSearchOptions & { requestId: number };
  Paywall: { reason: ProReason | null; requestId: number };
  RouteDetail: { routeId: string };
  RouteGenerator: { start?: NamedLocation; destination?: NamedLocation; requestId?: number } | undefined;
  RouteMap: { routeId: string };
  RouteRename: { routeId: string; name: string; sharedName: string; isNameShared: boolean };
  Routes: undefined;
  Subscription: undefined;
};

export const routePlanningRoutes: RouteTable<RoutePlanningParamList> = {
  LocationPicker: { component: LocationPickerScreen },
  LocationSearch: { component: LocationSearchScreen, options: { animation: 'fade' } },
  Paywall: { component: PaywallScreen, options: { animation: 'slide_from_bottom' } },
  RouteDetail: { component: RouteDetailScreen, path: 'routes/:routeId' },
  RouteGenerator: { component: RouteGeneratorScreen },
  RouteMap: { component: RouteMapScreen },
  RouteRename: { component: RouteRenameScreen },
  Routes: { component: RoutesScreen, path: 'routes' },
  Subscription: { component: SubscriptionScreen, path: 'subscription' },
};
