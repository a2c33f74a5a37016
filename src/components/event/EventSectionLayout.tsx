import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen, ScreenHeader, SegmentedControl, type ScreenHeaderProps } from '@/components/ui';
import { spacing } from '@/theme';

const segments = [
  { value: 'overview', label: 'Overview' },
  { value: 'itinerary', label: 'Itinerary' },
  { value: 'cars', label: 'Cars' },
  { value: 'comments', label: 'Comments' },
] as const;

export type EventSection = (typeof segments)[number]['value'];

interface EventSectionTabsProps {
  section: EventSection;
  onChange: (section: EventSection) => void;
}

export function EventSectionTabs({ section, onChange }: EventSectionTabsProps): ReactNode {
  return <SegmentedControl segments={segments} value={section} onChange={onChange} />;
}

/** The frame of the sections without a cover: a fixed bar and tabs above children. */
export function EventSectionLayout({
  section,
  onChange,
  children,
  ...headerProps
}: PropsWithChildren<EventSectionTabsProps & ScreenHeaderProps>): ReactNode {
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <View style={styles.tabs}>
        <EventSectionTabs section={section} onChange={onChange} />
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm } });
