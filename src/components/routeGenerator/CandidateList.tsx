import type { ReactNode } from 'react';
import { RouteSummaryCard } from '@/components/route/RouteSummaryCard';
import { SeasonalClosureNotices } from '@/components/route/SeasonalClosureNotices';
import { Column, Typography } from '@/components/ui';
import type { RouteCandidate } from '@/domain/apiTypes';
import { useReverseGeocoding } from '@/hooks/geocoding';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { RouteRequest } from '@/utils/routeRequest';
import { formatCount, joinDetails } from '@/utils/text';
import { formatDistanceInUnit } from '@/utils/units';

interface CandidateListProps {
  request: RouteRequest;
  candidates: RouteCandidate[];
  selectedCandidate: RouteCandidate;
  onSelect: (candidateId: string) => void;
}

export function CandidateList({ request, candidates, selectedCandidate, onSelect }: CandidateListProps): ReactNode {
  const unit = useDistanceUnit();
  const settlementName = useReverseGeocoding(request.start ? null : candidates[0].line.geometry[0]).data
    ?.settlementName;
  const { motorwayKm, line } = selectedCandidate;
  const isLoop = request.mode === 'loop';
  const title = isLoop
    ? `${formatCount(candidates.length, 'round trip')} from ${request.start?.name ?? settlementName ?? 'here'}`
    : `${formatCount(candidates.length, 'route')} to ${request.destination?.name}`;

  return (
    <>
      <Column>
        <Typography role="heading" variant="title" numberOfLines={1}>
          {title}
        </Typography>
        <Typography variant="secondary" color="neutral">
          {joinDetails(
            isLoop ? `About ${request.targetDistance} ${unit}` : `Up to ${request.maxDetourPercent}% detour`,
            motorwayKm > 0 ? `${formatDistanceInUnit(motorwayKm, unit)} of motorway` : 'no motorways',
          )}
        </Typography>
      </Column>
      {candidates.map((candidate) => (
        <RouteSummaryCard
          key={candidate.id}
          route={candidate.line}
          isSelected={candidate === selectedCandidate}
          onPress={() => onSelect(candidate.id)}
        />
      ))}
      <SeasonalClosureNotices line={line} />
    </>
  );
}
