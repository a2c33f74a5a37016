import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Row, Touchable, Typography } from '@/components/ui';
import type { EventSummary } from '@/domain/apiTypes';
import { useNow } from '@/hooks/useNow';
import { createStyleHook, fixedColors, floatingShadow, radii, sizes, spacing } from '@/theme';
import { differsFromDeviceZone, formatEventStart } from '@/utils/eventTime';

const HOUR_MS = 60 * 60_000;
// Beyond this a weekday would be ambiguous.
const MAX_WEEKDAY_LABEL_OFFSET_MS = 6 * 24 * HOUR_MS;

export function EventPin({ event, onPress }: { event: EventSummary; onPress: () => void }): ReactNode {
  const styles = useStyles();
  const isThisWeek = Date.parse(event.startsAt) - useNow(HOUR_MS) < MAX_WEEKDAY_LABEL_OFFSET_MS;
  // A pin has no room for a zone label.
  const template = isThisWeek && !differsFromDeviceZone(event) ? 'ddd H:mm' : 'D MMM';
  return (
    <Touchable aria-label={`Event: ${event.title}`} onPress={onPress} style={styles.target}>
      <Row gap="xs" style={styles.label}>
        <Icon name="calendar" color="white" size={14} />
        <Typography variant="pill" color="white" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {formatEventStart(event, template)}
        </Typography>
      </Row>
      <View style={styles.pointer} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ scheme, colors }) => {
  const backgroundColor = scheme === 'dark' ? colors.primaryFill : fixedColors.navy;
  return {
    target: {
      minHeight: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'flex-end',
      paddingBottom: spacing.xxs,
    },
    label: {
      paddingHorizontal: 10,
      paddingVertical: 7,
      borderRadius: radii.full,
      backgroundColor,
      boxShadow: floatingShadow,
    },
    pointer: { width: 10, height: 10, marginTop: -5, backgroundColor, transform: [{ rotate: '45deg' }] },
  };
});
