import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ModalSheet, QueryView, Row, SkeletonCards, StatusMessage } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useOwnRoutes, useRouteImport } from '@/hooks/routes';
import { generatedRouteResults } from '@/hooks/routeGeneration';
import { RouteImportError } from './RouteImportError';
import { RouteSummaryCard, type RouteOverview } from './RouteSummaryCard';

export type RouteChoice = RouteOverview & { id: string };

interface RoutePickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  selectedRouteId?: string | null;
  onSelect: (route: RouteChoice) => void;
}

/** Offers the user's routes, a GPX import and the generator. It closes when a route is chosen. */
export function RoutePickerSheet({ isOpen, onClose, selectedRouteId, onSelect }: RoutePickerSheetProps): ReactNode {
  const navigation = useNavigation();
  const query = useOwnRoutes();
  const routeImport = useRouteImport(selectNewRoute);

  function selectRoute(route: RouteChoice): void {
    onClose();
    onSelect(route);
  }

  function selectNewRoute({ id, line }: Route): void {
    selectRoute({ id, ...line });
  }

  async function generateRoute(): Promise<void> {
    onClose();
    const route = await generatedRouteResults.requestResult((requestId) =>
      navigation.navigate('RouteGenerator', { requestId }),
    );
    if (route) selectNewRoute(route);
  }

  function renderRoutes(routes: RouteChoice[]): ReactNode {
    if (routes.length === 0) {
      return (
        <StatusMessage icon="git-branch-outline" title="No routes yet" message="Generate one, or import a GPX file." />
      );
    }
    return routes.map((route) => (
      <RouteSummaryCard
        key={route.id}
        route={route}
        isSelected={route.id === selectedRouteId}
        onPress={() => selectRoute(route)}
      />
    ));
  }

  return (
    <ModalSheet isOpen={isOpen} onClose={onClose} title="Choose a route">
      <Row gap="sm">
        <Button
          label="Generate"
          icon="git-branch-outline"
          variant="secondary"
          style={styles.button}
          onPress={generateRoute}
        />
        <Button
          label="Import GPX"
          icon="document-outline"
          variant="secondary"
          isLoading={routeImport.isImporting}
          style={styles.button}
          onPress={routeImport.chooseFile}
        />
      </Row>
      <RouteImportError error={routeImport.error} />
      <QueryView query={query} skeleton={<SkeletonCards count={2} thumbnailSize={50} />}>
        {renderRoutes}
      </QueryView>
      {query.hasNextPage && (
        <Button label="Show more" variant="text" isLoading={query.isFetchingNextPage} onPress={query.fetchNextPage} />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexShrink: 1 } });
