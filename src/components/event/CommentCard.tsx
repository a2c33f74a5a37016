import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Card, Column, IconButton, Pill, Row, Touchable, Typography } from '@/components/ui';
import type { EventComment } from '@/domain/apiTypes';
import { sizes, spacing } from '@/theme';
import { joinDetails } from '@/utils/text';
import { formatTimestampAge } from '@/utils/time';

interface CommentCardProps {
  comment: EventComment;
  isByOrganizer: boolean;
  nowMs: number;
  onOpenMenu: () => void;
}

export function CommentCard({ comment, isByOrganizer, nowMs, onOpenMenu }: CommentCardProps): ReactNode {
  const navigation = useNavigation();
  const { author } = comment;
  return (
    <Card style={styles.card}>
      <Row gap="xs">
        <Touchable style={styles.author} onPress={() => navigation.navigate('UserProfile', { userId: author.id })}>
          <Avatar user={author} size={36} />
          <Column isFlexible>
            <Typography variant="rowTitle" numberOfLines={1}>
              {author.displayName}
            </Typography>
            <Typography variant="caption" color="neutral">
              {joinDetails(isByOrganizer && 'Organizer', formatTimestampAge(comment.createdAt, nowMs))}
            </Typography>
          </Column>
        </Touchable>
        {comment.isPinned && <Pill label="Pinned" tone="purple" icon="megaphone" />}
        <IconButton
          icon="ellipsis-horizontal"
          label={`Options for the comment by ${author.displayName}`}
          color="neutral"
          style={styles.menuButton}
          onPress={onOpenMenu}
        />
      </Row>
      <Typography selectable>{comment.body}</Typography>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: 10 },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.touchTarget },
  menuButton: { marginRight: -10 },
});
