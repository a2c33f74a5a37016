import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SessionActionsSheet } from '@/components/driveSession/SessionActionsSheet';
import { SessionGraphs } from '@/components/driveSession/SessionGraphs';
import { SessionMap } from '@/components/driveSession/SessionMap';
import { SessionNotice } from '@/components/driveSession/SessionNotice';
import { SessionStats } from '@/components/driveSession/SessionStats';
import { SessionTagRows } from '@/components/driveSession/SessionTagRows';
import { XpPill } from '@/components/driveSession/XpPill';
import {
  Button,
  Column,
  QueryScreen,
  QueryView,
  Row,
  Screen,
  ScreenFooter,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  Typography,
} from '@/components/ui';
import type { Sample } from '@/domain/apiTypes';
import type { LoggedSession } from '@/domain/driveLog';
import { useCars } from '@/hooks/cars';
import { useDriveSession, useSessionSamples } from '@/hooks/driveSessions';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ScreenProps } from '@/navigation/types';
import { radii, spacing } from '@/theme';
import { formatCarAppearance } from '@/utils/carLabels';
import { joinDetails } from '@/utils/text';

const graphSkeleton = (
  <Skeleton>
    <SkeletonBlock height={152} borderRadius={radii.card} />
    <SkeletonBlock height={152} borderRadius={radii.card} />
  </Skeleton>
);

/** Session Detail. As the summary that follows Stop, it also asks for the car and the title. */
export function DriveSessionDetailScreen({ route }: ScreenProps<'DriveSessionDetail'>): ReactNode {
  const { sessionId, isSummary = false } = route.params;
  return (
    <QueryScreen title="Drive" query={useDriveSession(sessionId)}>
      {(session) => <SessionDetail session={session} isSummary={isSummary} />}
    </QueryScreen>
  );
}

function SessionDetail({ session, isSummary }: { session: LoggedSession; isSummary: boolean }): ReactNode {
  const navigation = useNavigation();
  const { top, bottom } = useSafeAreaInsets();
  const samplesQuery = useSessionSamples(session.id);
  const car = useCars(useCurrentUser().id).data?.find(({ id }) => id === session.carId);
  const [selectedSample, setSelectedSample] = useState<Sample | null>(null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Screen isFullBleed>
      {/* The map does not scroll, so that its dot stays in view while any graph is scrubbed. */}
      <View style={[styles.map, { paddingTop: top }]}>
        <SessionMap
          previewSegments={session.previewSegments}
          samples={samplesQuery.data}
          selectedSample={selectedSample}
        />
        <ScreenHeader
          buttonVariant="floating"
          actions={[{ icon: 'ellipsis-horizontal', label: 'Drive options', onPress: () => setIsMenuOpen(true) }]}
        />
      </View>
      <ScrollView contentContainerStyle={[styles.content, !isSummary && { paddingBottom: bottom + spacing.lg }]}>
        <SessionActionsSheet
          session={session}
          samples={samplesQuery.data}
          isOpen={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
        />
        <Row gap="md">
          <Column isFlexible>
            <Typography role="heading" variant="title">
              {session.title}
            </Typography>
            <Typography variant="secondary" color="neutral">
              {joinDetails(dayjs(session.startedAt).format('D MMM YYYY, H:mm'), car && formatCarAppearance(car))}
            </Typography>
          </Column>
          <XpPill xp={session.xpEarned} />
        </Row>
        <SessionStats session={session} />
        {isSummary && <SessionTagRows session={session} car={car} />}
        <SessionNotice session={session} />
        <QueryView query={samplesQuery} skeleton={graphSkeleton}>
          {(samples) => <SessionGraphs samples={samples} onScrub={setSelectedSample} />}
        </QueryView>
      </ScrollView>
      {isSummary && (
        <ScreenFooter>
          <Button
            label="Done"
            variant="gradient"
            onPress={() => navigation.navigate('Tabs', { screen: 'Drives' }, { pop: true })}
          />
        </ScreenFooter>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '34%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
