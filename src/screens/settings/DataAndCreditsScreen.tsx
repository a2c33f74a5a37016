import type { ReactNode } from 'react';
import { ListRow, RowGroup, ScrollScreen, SectionHeader } from '@/components/ui';
import { useOpenServerPage } from '@/hooks/useOpenServerPage';

export function DataAndCreditsScreen(): ReactNode {
  const openServerPage = useOpenServerPage();
  return (
    <ScrollScreen title="Your data">
      <SectionHeader title="What Camber collects" />
      <RowGroup>
        <ListRow
          icon="mail-outline"
          title="E-mail address"
          subtitle="For signing in and for notices. Other drivers never see it."
        />
        <ListRow
          icon="call-outline"
          tone="success"
          title="Phone number"
          subtitle="Only if you add it to an RSVP. The organizers named there see it until 48 hours after the event."
        />
        <ListRow
          icon="speedometer-outline"
          tone="purple"
          title="Recorded drives"
          subtitle="Your track, speed and G-force. Others see only your totals and XP."
        />
        <ListRow
          icon="radio-outline"
          tone="warning"
          title="Live location"
          subtitle="Shared only within a live drive you joined, while the banner shows. Camber keeps no history of it."
        />
        <ListRow
          icon="images-outline"
          tone="error"
          title="What you create"
          subtitle="Your profile, cars, photos, routes, groups, events and comments."
        />
      </RowGroup>
      <RowGroup>
        <ListRow title="Privacy Policy" onPress={() => openServerPage('/privacy')} />
        <ListRow title="Terms" onPress={() => openServerPage('/terms')} />
      </RowGroup>
      <SectionHeader title="Map credits" />
      <RowGroup>
        <ListRow title="Maps" subtitle="© Mapbox, © OpenStreetMap contributors" />
        <ListRow title="Roads and places" subtitle="© OpenStreetMap contributors, under the Open Database License" />
        <ListRow title="Elevation" subtitle="NASA and USGS, Shuttle Radar Topography Mission" />
      </RowGroup>
    </ScrollScreen>
  );
}
