import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Column, CoverImage, Pill, Row, Typography } from '@/components/ui';
import type { UserSummary } from '@/domain/apiTypes';
import { createStyleHook, radii, spacing } from '@/theme';

const COVER_HEIGHT = 124;
const AVATAR_SIZE = 88;

export function ProfileHero({ user, isRallyPro }: { user: UserSummary; isRallyPro?: boolean }): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <Column gap="xs">
      <View style={{ height: top + COVER_HEIGHT }}>
        <CoverImage cover={{ id: user.id }} />
      </View>
      <View style={styles.avatar}>
        <Avatar user={user} size={AVATAR_SIZE} />
      </View>
      <Row style={styles.nameRow}>
        <Typography role="heading" variant="screenTitle" isCentered style={styles.name}>
          {user.displayName}
        </Typography>
        {isRallyPro && <Pill label="Rally Pro" icon="star" tone="warning" />}
      </Row>
    </Column>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  avatar: {
    alignSelf: 'center',
    marginTop: -AVATAR_SIZE / 2 - spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
  nameRow: { flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm, paddingHorizontal: spacing.lg },
  name: { flexShrink: 1 },
}));
