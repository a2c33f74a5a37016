import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { NextDriveCard } from '@/components/event/NextDriveCard';
import { RunningDriveCard } from '@/components/liveDrive/RunningDriveCard';
import { LocationAccessNotice } from '@/components/route/LocationAccessNotice';
import { RouteListItem } from '@/components/route/RouteListItem';
import { SectionHeader } from '@/components/ui';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { HomeActions } from './HomeActions';
import { LocationActions } from './LocationActions';
import type { MapSelection } from './useMapSelection';

export function HomeSheetContent({ selection: { route, location, clear } }: { selection: MapSelection }): ReactNode {
  const navigation = useNavigation();
  const userId = useCurrentUser().id;
  const closeAction = { label: 'Close', onPress: clear };

  if (route) {
    return (
      <>
        <SectionHeader title={route.owner.id === userId ? 'Your route' : 'Community route'} action={closeAction} />
        <RouteListItem route={route} />
      </>
    );
  }
  if (location) {
    return (
      <>
        <SectionHeader title={location.name} action={closeAction} />
        <LocationActions location={location} />
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title="Your next drive"
        action={{ label: 'Browse routes', onPress: () => navigation.navigate('Routes') }}
      />
      <RunningDriveCard />
      <NextDriveCard />
      <LocationAccessNotice purpose="record drives" />
      <HomeActions />
    </>
  );
}
