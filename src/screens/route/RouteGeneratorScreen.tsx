import { useMemo, useState, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MapTopBar } from '@/components/map/MapTopBar';
import { CandidateList } from '@/components/routeGenerator/CandidateList';
import { GenerateButton } from '@/components/routeGenerator/GenerateButton';
import { GeneratorMap } from '@/components/routeGenerator/GeneratorMap';
import { QuotaBadge } from '@/components/routeGenerator/QuotaBadge';
import { RouteRequestForm } from '@/components/routeGenerator/RouteRequestForm';
import { BackButton, Button, Column, MapSheet, Row, Screen, ScreenFooter } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useUserPosition } from '@/hooks/location';
import { generatedRouteResults, useRouteGenerator } from '@/hooks/routeGeneration';
import { useSaveRouteCandidate } from '@/hooks/routes';
import { useCloseWithResult } from '@/hooks/screenResult';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/services/feedback';
import { buildGenerationInput, createRouteRequest, type RouteRequest } from '@/utils/routeRequest';

const SHEET_WINDOW_FRACTION = 0.45;

export function RouteGeneratorScreen({ navigation, route: { params = {} } }: ScreenProps<'RouteGenerator'>): ReactNode {
  const unit = useDistanceUnit();
  const insets = useSafeAreaInsets();
  const userPosition = useUserPosition();
  const generator = useRouteGenerator();
  const saveCandidate = useSaveRouteCandidate();
  const closeWithRoute = useCloseWithResult(generatedRouteResults, params.requestId);
  const [request, setRequest] = useState(() => createRouteRequest(unit, params.start, params.destination));
  const [selectedId, setSelectedId] = useState<string>();
  const [sheetHeight, setSheetHeight] = useState(0);
  // The footer takes the bottom safe area.
  const sheetInsets = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);

  const { candidates } = generator;
  const selectedCandidate = candidates?.find(({ id }) => id === selectedId) ?? candidates?.[0];

  function changeRequest(changes: Partial<RouteRequest>): void {
    generator.reset();
    setRequest((current) => ({ ...current, ...changes }));
  }

  // The candidates stay below Route Detail, so that another one can be saved without a new generation.
  function openSavedRoute(savedRoute: Route): void {
    showSuccessToast('Route saved');
    if (params.requestId === undefined) navigation.navigate('RouteDetail', { routeId: savedRoute.id });
    else closeWithRoute(savedRoute);
  }

  return (
    <Screen isFullBleed>
      <Column isFlexible>
        <GeneratorMap
          request={request}
          userPosition={userPosition}
          candidates={candidates}
          selectedCandidate={selectedCandidate}
          bottomInset={sheetHeight}
          onSelectCandidate={setSelectedId}
        />
        <MapTopBar>
          <BackButton variant="floating" />
          <QuotaBadge />
        </MapTopBar>
        <SafeAreaInsetsContext value={sheetInsets}>
          <MapSheet
            collapsedContentHeight={56}
            maxWindowFraction={SHEET_WINDOW_FRACTION}
            onHeightChange={setSheetHeight}
          >
            {candidates && selectedCandidate ? (
              <CandidateList
                request={request}
                candidates={candidates}
                selectedCandidate={selectedCandidate}
                onSelect={setSelectedId}
              />
            ) : (
              <RouteRequestForm request={request} onChange={changeRequest} />
            )}
          </MapSheet>
        </SafeAreaInsetsContext>
      </Column>
      <ScreenFooter>
        {selectedCandidate ? (
          <Row gap="sm">
            <Button label="Adjust" variant="secondary" onPress={generator.reset} />
            <Column isFlexible>
              <Button
                label="Save route"
                variant="gradient"
                isLoading={saveCandidate.isPending}
                onPress={() => saveCandidate.mutate(selectedCandidate.id, { onSuccess: openSavedRoute })}
              />
            </Column>
          </Row>
        ) : (
          <GenerateButton
            label={request.start ? 'Generate routes' : 'Generate from here'}
            input={buildGenerationInput(request, userPosition, unit)}
            generator={generator}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
