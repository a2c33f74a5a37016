import { useState, type ReactNode } from 'react';
import { CandidateList } from '@/components/routeGenerator/CandidateList';
import { GenerateButton } from '@/components/routeGenerator/GenerateButton';
import { GeneratorLayout } from '@/components/routeGenerator/GeneratorLayout';
import { GeneratorMap } from '@/components/routeGenerator/GeneratorMap';
import { RouteRequestForm } from '@/components/routeGenerator/RouteRequestForm';
import { Button, Column, Notice, Row } from '@/components/ui';
import type { Route, RouteCandidate, RouteGenerationInput } from '@/domain/apiTypes';
import { useUserPosition } from '@/hooks/location';
import { generatedRouteResults, useRouteGenerator } from '@/hooks/routeGeneration';
import { useSaveRouteCandidate } from '@/hooks/routes';
import { useCloseWithResult } from '@/hooks/screenResult';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import type { ScreenProps } from '@/navigation/types';
import { showSuccessToast } from '@/services/feedback';
import { buildGenerationInput, createRouteRequest, type RouteRequest } from '@/utils/routeRequest';

interface GenerationResult {
  request: RouteRequest;
  candidates: RouteCandidate[];
}

export function RouteGeneratorScreen({ navigation, route: { params = {} } }: ScreenProps<'RouteGenerator'>): ReactNode {
  const unit = useDistanceUnit();
  const userPosition = useUserPosition();
  const generator = useRouteGenerator();
  const saveCandidate = useSaveRouteCandidate();
  const closeWithRoute = useCloseWithResult(generatedRouteResults, params.requestId);
  const [request, setRequest] = useState(() => createRouteRequest(unit, params.start, params.destination));
  const [result, setResult] = useState<GenerationResult | null>(null);
  const [selectedId, setSelectedId] = useState<string>();
  useDiscardGuard(
    { isDirty: result !== null && !saveCandidate.isSuccess, isSubmitting: saveCandidate.isPending },
    { title: 'Discard these routes?', message: 'You haven’t saved any of them.' },
  );

  // Adjusting replaces request but keeps result, which may have cost the week's last generation.
  const candidates = result?.request === request ? result.candidates : undefined;
  const selectedCandidate = candidates?.find(({ id }) => id === selectedId) ?? candidates?.[0];

  function changeRequest(changes: Partial<RouteRequest>): void {
    generator.resetRequest();
    setRequest((current) => ({ ...current, ...changes }));
  }

  async function generateResult(input: RouteGenerationInput): Promise<void> {
    const newCandidates = await generator.generateCandidates(input);
    if (!newCandidates) return;
    saveCandidate.reset();
    setRequest(request);
    setResult({ request, candidates: newCandidates });
  }

  // The candidates stay below Route Detail, so that another one can be saved without a new generation.
  function openSavedRoute(savedRoute: Route): void {
    showSuccessToast('Route saved');
    if (params.requestId === undefined) navigation.navigate('RouteDetail', { routeId: savedRoute.id });
    else closeWithRoute(savedRoute);
  }

  const footer = selectedCandidate ? (
    <Row gap="sm">
      <Button label="Adjust" variant="secondary" onPress={() => changeRequest({})} />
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
      onGenerate={generateResult}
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
        <>
          {result && (
            <Notice
              tone="primary"
              icon="arrow-undo-outline"
              message="Your last routes are still here."
              action={{ label: 'Show', onPress: () => setRequest(result.request) }}
            />
          )}
          <RouteRequestForm request={request} hasUserPosition={userPosition !== null} onChange={changeRequest} />
        </>
      )}
    </GeneratorLayout>
  );
}
