import { useState, type ReactNode } from 'react';
import { CandidateList } from '@/components/routeGenerator/CandidateList';
import { GenerateButton } from '@/components/routeGenerator/GenerateButton';
import { GeneratorLayout } from '@/components/routeGenerator/GeneratorLayout';
import { GeneratorMap } from '@/components/routeGenerator/GeneratorMap';
import { RouteRequestForm } from '@/components/routeGenerator/RouteRequestForm';
import { Button, Column, Row } from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useUserPosition } from '@/hooks/location';
import { generatedRouteResults, useRouteGenerator } from '@/hooks/routeGeneration';
import { useSaveRouteCandidate } from '@/hooks/routes';
import { useCloseWithResult } from '@/hooks/screenResult';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/services/feedback';
import { buildGenerationInput, createRouteRequest, type RouteRequest } from '@/utils/routeRequest';

export function RouteGeneratorScreen({ navigation, route: { params = {} } }: ScreenProps<'RouteGenerator'>): ReactNode {
  const unit = useDistanceUnit();
  const userPosition = useUserPosition();
  const generator = useRouteGenerator();
  const saveCandidate = useSaveRouteCandidate();
  const closeWithRoute = useCloseWithResult(generatedRouteResults, params.requestId);
  const [request, setRequest] = useState(() => createRouteRequest(unit, params.start, params.destination));
  const [selectedId, setSelectedId] = useState<string>();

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

  const footer = selectedCandidate ? (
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
  );

  return (
    <GeneratorLayout
      footer={footer}
      renderMap={(bottomInset) => (
        <GeneratorMap
          request={request}
          userPosition={userPosition}
          candidates={candidates}
          selectedCandidate={selectedCandidate}
          bottomInset={bottomInset}
          onSelectCandidate={setSelectedId}
        />
      )}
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
    </GeneratorLayout>
  );
}
