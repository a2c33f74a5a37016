import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Typography } from '@/components/ui';
import type { EventSummary } from '@/domain/apiTypes';
import { createStyleHook, radii } from '@/theme';
import { formatEventDate, formatEventStart } from '@/utils/eventTime';

export function DateTile({ event }: { event: EventSummary }): ReactNode {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={formatEventDate(event, 'long')} style={styles.tile}>
      <Typography variant="tabLabel" color="primary" allowFontScaling={false}>
        {formatEventStart(event, 'ddd').toUpperCase()}
      </Typography>
      <Typography variant="section" color="primary" allowFontScaling={false}>
        {formatEventStart(event, 'D')}
      </Typography>
    </View>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  tile: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: tones.primary.tint,
  },
}));
