import type { ReactNode } from 'react';
import { Button, Notice } from '@/components/ui';
import type { RouteGenerationInput } from '@/domain/apiTypes';
import { useIsOnline } from '@/hooks/connectivity';
import { useRoadCoverage } from '@/hooks/geocoding';
import type { RouteGenerator } from '@/hooks/routeGeneration';
import { hasErrorStatus } from '@/services/api/client';
import { describeError, describeErrorCode } from '@/utils/errorMessages';

interface GenerateButtonProps {
  label: string;
  /** Null while the request is incomplete. */
  input: RouteGenerationInput | null;
  generator: RouteGenerator;
  onGenerate: (input: RouteGenerationInput) => void;
}

/** The generator's main button, with the reason above it when generation fails or cannot run. */
export function GenerateButton({ label, input, generator, onGenerate }: GenerateButtonProps): ReactNode {
  const isOnline = useIsOnline();
  const hasRoadData = useRoadCoverage() !== null;

  function renderNotice(): ReactNode {
    if (!isOnline || hasErrorStatus(generator.error, null)) {
      return <Notice tone="warning" icon="cloud-offline-outline" message="Route generation needs a connection" />;
    }
    if (!hasRoadData) return <Notice tone="warning" icon="map-outline" message={describeErrorCode('no_road_data')} />;
    return generator.error && <Notice tone="warning" message={describeError(generator.error)} />;
  }

  return (
    <>
      {renderNotice()}
      <Button
        label={generator.isGenerating ? 'Finding the best roads…' : label}
        icon="git-branch-outline"
        variant="gradient"
        isLoading={generator.isGenerating}
        isDisabled={!input || !isOnline || !hasRoadData}
        onPress={() => input && onGenerate(input)}
      />
    </>
  );
}
