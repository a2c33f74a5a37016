import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Column, PagedList, Row, ScreenFooter } from '@/components/ui';
import { useOwnRoutes, useRouteImport } from '@/hooks/routes';
import { RouteImportError } from './RouteImportError';
import { RouteListItem } from './RouteListItem';

export function OwnRouteList(): ReactNode {
  const navigation = useNavigation();
  const query = useOwnRoutes();
  const routeImport = useRouteImport(({ id }) => navigation.navigate('RouteDetail', { routeId: id }));
  return (
    <>
      <PagedList
        query={query}
        keyExtractor={({ id }) => id}
        renderItem={(route) => <RouteListItem route={route} />}
        empty={{
          icon: 'git-branch-outline',
          title: 'No routes yet',
          message: 'Let Camber find the curviest roads near you, or import a GPX file.',
        }}
      />
      <ScreenFooter>
        <RouteImportError error={routeImport.error} />
        <Row gap="sm">
          <Button
            label="Import GPX"
            variant="secondary"
            isLoading={routeImport.isImporting}
            onPress={routeImport.chooseFile}
          />
          <Column isFlexible>
            <Button label="Generate route" variant="gradient" onPress={() => navigation.navigate('RouteGenerator')} />
          </Column>
        </Row>
      </ScreenFooter>
    </>
  );
}
