import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { UserSummary } from '@/domain/apiTypes';
import { useMediaUri } from '@/hooks/media';
import { createStyleHook, radii, spacing } from '@/theme';
import { getMemberColor } from '@/utils/stableChoice';
import { getInitials } from '@/utils/text';
import { Row } from './Stack';
import { Typography } from './Typography';

const STACK_AVATAR_SIZE = 24;

export function Avatar({ user, size = 42 }: { user: UserSummary; size?: number }): ReactNode {
  const styles = useStyles();
  const uri = useMediaUri(user.avatarUrl);
  const fontSize = Math.max(11, size * 0.36);
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: getMemberColor(user.id) }]}>
      <Typography
        variant="button"
        color="white"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.25 }}
      >
        {getInitials(user.displayName, size > STACK_AVATAR_SIZE ? 2 : 1)}
      </Typography>
      {uri !== undefined && <Image source={{ uri }} recyclingKey={uri} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

/** Overlapping avatars of users, then the number of the others. */
export function AvatarStack({ users, totalCount }: { users: UserSummary[]; totalCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.stack}>
      {users.map((user) => (
        <View key={user.id} style={styles.stackItem}>
          <Avatar user={user} size={STACK_AVATAR_SIZE} />
        </View>
      ))}
      {totalCount > users.length && (
        <View style={[styles.stackItem, styles.remainder]}>
          <Typography variant="pill" color="primary" allowFontScaling={false}>
            +{totalCount - users.length}
          </Typography>
        </View>
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full, overflow: 'hidden' },
  stack: { paddingLeft: spacing.xs },
  stackItem: { marginLeft: -6, borderWidth: 2, borderColor: colors.surface, borderRadius: radii.full },
  remainder: { padding: spacing.xs, backgroundColor: tones.primary.tint },
}));
