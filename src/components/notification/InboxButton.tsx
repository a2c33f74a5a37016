import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton, Typography, type IconButtonVariant } from '@/components/ui';
import { useUnreadNotificationCount } from '@/hooks/notifications';
import { createStyleHook, fixedColors, radii, spacing } from '@/theme';

const MAX_BADGE_COUNT = 99;

export function InboxButton({ variant = 'floating' }: { variant?: IconButtonVariant }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        variant={variant}
        onPress={() => navigation.navigate('Inbox')}
      />
      {unreadCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Typography variant="pill" color="white" isCentered allowFontScaling={false} numberOfLines={1}>
            {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
          </Typography>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    top: -spacing.xs,
    right: -spacing.xs,
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: fixedColors.dangerFill,
    pointerEvents: 'none',
  },
}));
