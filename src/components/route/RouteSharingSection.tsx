import type { ReactNode } from 'react';
import { ListRow, RowGroup, SectionHeader, SwitchRow, Typography } from '@/components/ui';
import type { Route, RoutePrivacy } from '@/domain/apiTypes';
import { useUpdateRoute } from '@/hooks/routes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import { useOpenRouteRename } from './useOpenRouteRename';

const trimLengthsByUnit = { km: '500 m to 1 km', mi: '0.3 to 0.6 mi' };

function describeEnd(isPublic: boolean): string {
  return isPublic ? 'Others see it' : 'Hidden from others';
}

export function RouteSharingSection({ route, privacy }: { route: Route; privacy: RoutePrivacy }): ReactNode {
  const openRename = useOpenRouteRename(route);
  const unit = useDistanceUnit();
  const { mutate, isPending, variables } = useUpdateRoute(route.id);
  const { isPublic, isStartPublic, isEndPublic } = {
    isPublic: route.isPublic,
    ...privacy,
    ...(isPending && variables),
  };

  return (
    <>
      <SectionHeader title="Sharing" />
      <RowGroup>
        <SwitchRow
          icon="earth"
          tone="success"
          title="Share to community"
          subtitle={isPublic ? 'Every driver can find it' : 'Not listed for other drivers'}
          value={isPublic}
          onChange={(value) => mutate({ isPublic: value })}
        />
        <SwitchRow
          icon="flag-outline"
          title="Start is a public place"
          subtitle={describeEnd(isStartPublic)}
          value={isStartPublic}
          onChange={(value) => mutate({ isStartPublic: value })}
        />
        <SwitchRow
          icon="location-outline"
          tone="purple"
          title="Finish is a public place"
          subtitle={describeEnd(isEndPublic)}
          value={isEndPublic}
          onChange={(value) => mutate({ isEndPublic: value })}
        />
        {privacy.sharedName !== route.line.name && (
          <ListRow
            icon="text-outline"
            tone="warning"
            title={`Others see “${privacy.sharedName}”`}
            subtitle="Your own name for it stays private"
            onPress={openRename}
          />
        )}
      </RowGroup>
      <Typography variant="secondary" color="neutral">
        To keep your home private, the community and your events get this route without {trimLengthsByUnit[unit]} at
        each hidden end.
      </Typography>
    </>
  );
}
