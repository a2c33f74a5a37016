import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Column, Row } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useCopyRoute } from '@/hooks/routes';
import { useStartNavigation } from '@/hooks/useStartNavigation';
import { showSuccessToast } from '@/services/feedback';

export function RouteFooter({ route }: { route: Route }): ReactNode {
  const navigation = useNavigation();
  const startNavigation = useStartNavigation();
  const copyRoute = useCopyRoute();

  function openCopy(copy: Route): void {
    showSuccessToast('Saved to your routes');
    navigation.dispatch(StackActions.replace('RouteDetail', { routeId: copy.id }));
  }

  return (
    <Row gap="sm">
      {!route.privacy && (
        <Button
          label="Save a copy"
          variant="secondary"
          isLoading={copyRoute.isPending}
          onPress={() => copyRoute.mutate(route.id, { onSuccess: openCopy })}
        />
      )}
      <Column isFlexible>
        <Button
          label="Navigate"
          icon="navigate"
          variant="gradient"
          onPress={() => startNavigation(route.line, route.id)}
        />
      </Column>
    </Row>
  );
}
