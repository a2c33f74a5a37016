import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Row, SectionHeader, Touchable, Typography } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { isGroupMember } from '@/domain/groupAccess';
import { createStyleHook, radii, spacing } from '@/theme';
import { getFirstName, joinDetails } from '@/utils/text';
import { roleLabels } from './groupLabels';

const COLUMN_COUNT = 5;
const AVATAR_SIZE = 52;

export function MemberStrip({ group, onInvite }: { group: Group; onInvite: () => void }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const members = group.memberPreview ?? [];
  return (
    <>
      <SectionHeader
        title="Members"
        action={{
          label: 'See all',
          accessibilityLabel: 'See all members',
          onPress: () => navigation.navigate('GroupMembers', { groupId: group.id }),
        }}
      />
      <Row style={styles.strip}>
        {members.map(({ user, role }) => (
          <StripItem
            key={user.id}
            title={getFirstName(user.displayName)}
            caption={roleLabels[role]}
            accessibilityLabel={joinDetails(user.displayName, roleLabels[role])}
            onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
          >
            <Avatar user={user} size={AVATAR_SIZE} />
          </StripItem>
        ))}
        {members.length < COLUMN_COUNT && isGroupMember(group) && (
          <StripItem title="Invite" accessibilityLabel="Invite drivers" onPress={onInvite}>
            <View style={styles.inviteCircle}>
              <Icon name="add" color="primary" size={24} />
            </View>
          </StripItem>
        )}
      </Row>
    </>
  );
}

interface StripItemProps extends PropsWithChildren {
  title: string;
  caption?: string;
  accessibilityLabel: string;
  onPress: () => void;
}

function StripItem({ title, caption, accessibilityLabel, onPress, children }: StripItemProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.item}>
      {children}
      <Typography variant="label" numberOfLines={1} style={styles.title}>
        {title}
      </Typography>
      {caption !== undefined && (
        <Typography variant="caption" color="neutral" numberOfLines={1}>
          {caption}
        </Typography>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ tones }) => ({
  strip: { alignItems: 'flex-start', marginHorizontal: -spacing.xs },
  item: { width: `${100 / COLUMN_COUNT}%`, alignItems: 'center' },
  title: { marginTop: spacing.xs, paddingHorizontal: spacing.xxs },
  inviteCircle: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: tones.primary.text,
    backgroundColor: tones.primary.tint,
  },
}));
