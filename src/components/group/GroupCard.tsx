import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  AvatarStack,
  Card,
  Column,
  CoverImage,
  Pill,
  Row,
  SkeletonCards,
  Touchable,
  Typography,
} from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import { useJoinGroup } from '@/hooks/groups';
import { radii, spacing } from '@/theme';
import { formatCount, joinDetails } from '@/utils/text';
import { formatGroupSubtitle, getGroupStatusPill } from './groupLabels';

const COVER_SIZE = 96;
const STACK_AVATAR_COUNT = 3;

export function GroupCard({ group }: { group: Group }): ReactNode {
  const navigation = useNavigation();
  const { id, name, memberCount = 0, memberPreview = [] } = group;
  const subtitle = formatGroupSubtitle(group);
  const statusPill = getGroupStatusPill(group);
  return (
    <Card isFlush>
      <Touchable
        aria-label={joinDetails(
          name,
          subtitle,
          memberCount > 0 && formatCount(memberCount, 'member'),
          statusPill?.label,
        )}
        onPress={() => navigation.navigate('GroupDetail', { groupId: id })}
        style={styles.body}
      >
        <CoverImage cover={group} style={styles.cover} />
        <Column isFlexible gap="xxs" style={styles.text}>
          <Typography variant="section" numberOfLines={2}>
            {name}
          </Typography>
          <Typography variant="secondary" color="neutral" numberOfLines={2}>
            {subtitle}
          </Typography>
          <Row gap="xs" style={styles.footer}>
            <AvatarStack
              users={memberPreview.slice(0, STACK_AVATAR_COUNT).map(({ user }) => user)}
              totalCount={memberCount}
            />
            {statusPill && <Pill {...statusPill} />}
          </Row>
        </Column>
      </Touchable>
      {!group.membership && <JoinButton key={id} group={group} />}
    </Card>
  );
}

export function GroupCardSkeletons(): ReactNode {
  return <SkeletonCards count={2} thumbnailSize={COVER_SIZE - spacing.md} />;
}

/** Lies above the card's corner, so that it is not nested in the card's own pressable. */
function JoinButton({ group }: { group: Group }): ReactNode {
  const join = useJoinGroup();
  return (
    <Touchable
      aria-label={`Join ${group.name}`}
      disabled={join.isPending}
      onPress={() => join.mutate(group)}
      style={styles.joinButton}
    >
      <Pill label={join.isPending ? 'Joining…' : 'Join'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm, paddingRight: spacing.md },
  cover: { width: COVER_SIZE, maxWidth: '28%', minHeight: COVER_SIZE, borderRadius: radii.tile },
  footer: { flexWrap: 'wrap', justifyContent: 'space-between', marginTop: 'auto', paddingTop: spacing.xs },
  text: { paddingTop: spacing.sm, paddingBottom: 6 },
  joinButton: { position: 'absolute', right: 0, bottom: 0, paddingHorizontal: spacing.md, paddingVertical: spacing.lg },
});
