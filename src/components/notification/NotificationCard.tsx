import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Column, Icon, Row, Typography } from '@/components/ui';
import type { Notification } from '@/domain/apiTypes';
import { createStyleHook, radii, useTheme } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatTimestampAge } from '@/utils/time';
import { getNotificationAppearance } from './notificationAppearance';

interface NotificationCardProps {
  notification: Notification;
  nowMs: number;
  onPress: () => void;
}

export function NotificationCard({ notification, nowMs, onPress }: NotificationCardProps): ReactNode {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const { detail, isRead, createdAt } = notification;
  const { icon, tone, title } = getNotificationAppearance(notification);
  const age = formatTimestampAge(createdAt, nowMs);
  return (
    <Card
      accessibilityLabel={joinDetails(!isRead && 'Unread', title, detail, age)}
      onPress={onPress}
      style={!isRead && styles.unreadCard}
    >
      <Row gap="md">
        <View style={[styles.iconTile, { backgroundColor: isRead ? tones[tone].tint : colors.surface }]}>
          <Icon name={icon} color={tone} />
        </View>
        <Column isFlexible gap="xxs">
          <Typography variant="rowTitle">{title}</Typography>
          {detail !== '' && (
            <Typography variant="secondary" numberOfLines={3}>
              {detail}
            </Typography>
          )}
          <Typography variant="caption" color="neutral">
            {age}
          </Typography>
        </Column>
        {!isRead && <Icon name="ellipse" color="primary" size={10} />}
      </Row>
    </Card>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  unreadCard: { backgroundColor: tones.primary.tint },
  iconTile: {
    alignSelf: 'flex-start',
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
}));
