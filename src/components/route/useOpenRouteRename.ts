import { useNavigation } from '@react-navigation/native';
import type { Route } from '@/domain/apiTypes';

export function useOpenRouteRename({ id, isPublic, line: { name }, privacy }: Route): () => void {
  const navigation = useNavigation();
  const sharedName = privacy?.sharedName ?? name;
  // A private name can be an address, so the switch starts on only for a name that the community already sees.
  const isNameShared = isPublic && sharedName === name;
  return () => navigation.navigate('RouteRename', { routeId: id, name, sharedName, isNameShared });
}
