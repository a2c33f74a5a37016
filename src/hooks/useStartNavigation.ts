import { useNavigation } from '@react-navigation/native';
import type { RouteLine } from '@/domain/apiTypes';
import { logError } from '@/utils/logError';
import { useServices } from './useServices';
import { useStartRecording } from './useStartRecording';

/** Returns a function that starts recording and opens guidance along route. */
export function useStartNavigation(): (route: RouteLine, routeId?: string) => Promise<void> {
  const navigation = useNavigation();
  const { guidance } = useServices();
  const startRecording = useStartRecording();
  return async (route, routeId) => {
    if (!(await startRecording({ title: route.name, routeId, purpose: 'guide you along a route' }))) return;
    // Guidance runs even if the route cannot be stored for a restart.
    await guidance.followRoute(route).catch(logError('store guided route'));
    navigation.navigate('Navigate');
  };
}
