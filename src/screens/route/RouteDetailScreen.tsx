import { useState, type ReactNode } from 'react';
import { RouteActions } from '@/components/route/RouteActions';
import { RouteElevationChart } from '@/components/route/RouteElevationChart';
import { RouteFooter } from '@/components/route/RouteFooter';
import { RouteHero } from '@/components/route/RouteHero';
import { RouteMenu } from '@/components/route/RouteMenu';
import { RouteSharingSection } from '@/components/route/RouteSharingSection';
import { RouteStats } from '@/components/route/RouteStats';
import { SeasonalClosureNotices } from '@/components/route/SeasonalClosureNotices';
import {
  Avatar,
  Card,
  Column,
  HeroScreen,
  ListRow,
  Pill,
  QueryScreen,
  Row,
  RowGroup,
  Typography,
} from '@/components/ui';
import type { Route } from '@/domain/apiTypes';
import { useRoute } from '@/hooks/routes';
import { useDistanceUnit } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { formatClimb, routeModeLabels } from '@/utils/routeLabels';
import { joinDetails } from '@/utils/text';

export function RouteDetailScreen({ navigation, route: { params } }: ScreenProps<'RouteDetail'>): ReactNode {
  const unit = useDistanceUnit();
  const query = useRoute(params.routeId);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderRoute(route: Route): ReactNode {
    const { line, owner, privacy } = route;
    return (
      <HeroScreen
        title={line.name}
        hero={<RouteHero route={route} />}
        buttonVariant="floating"
        actions={[{ icon: 'ellipsis-horizontal', label: 'More', onPress: () => setIsMenuOpen(true) }]}
        footer={<RouteFooter route={route} />}
        onRefresh={query.refetch}
      >
        <Column gap="xxs">
          <Typography role="heading" variant="title">
            {line.name}
          </Typography>
          <Row gap="md">
            <Column isFlexible>
              <Typography variant="secondary" color="neutral">
                {joinDetails(routeModeLabels[route.mode], formatClimb(line.elevationGainM, unit))}
              </Typography>
            </Column>
            {route.isPublic && <Pill label={privacy ? 'Shared' : 'Community'} tone="success" icon="earth" />}
          </Row>
        </Column>
        <Card>
          <RouteStats line={line} />
        </Card>
        <SeasonalClosureNotices line={line} />
        {!privacy && (
          <RowGroup>
            <ListRow
              leading={<Avatar user={owner} />}
              title={owner.displayName}
              subtitle="Shared this route"
              onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
            />
          </RowGroup>
        )}
        <RouteElevationChart line={line} />
        <RouteActions route={route} />
        {privacy && <RouteSharingSection route={route} privacy={privacy} />}
        <RouteMenu route={route} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      </HeroScreen>
    );
  }

  return (
    <QueryScreen title="Route" query={query}>
      {renderRoute}
    </QueryScreen>
  );
}
