import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { OptionsSheet, type ModalSheetProps } from '@/components/ui';
import type { Event, EventComment } from '@/domain/apiTypes';
import { useDeleteComment, useSetCommentPin } from '@/hooks/eventComments';
import { useBlockUser } from '@/hooks/moderation';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { requestConfirmation } from '@/services/feedback';

export function CommentSheet({
  event,
  comment,
  ...sheetProps
}: ModalSheetProps & { event: Event; comment: EventComment }): ReactNode {
  const navigation = useNavigation();
  const deleteComment = useDeleteComment(event.id);
  const setCommentPin = useSetCommentPin(event.id);
  const blockUser = useBlockUser();
  const { id, author, isPinned } = comment;
  const isAuthor = author.id === useCurrentUser().id;
  const title = isAuthor ? 'Your comment' : `${author.displayName}’s comment`;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this comment?',
      message: `${title} will be gone for everyone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) deleteComment.mutate(id);
  }

  return (
    <OptionsSheet
      {...sheetProps}
      title={title}
      options={[
        event.isOrganizer && {
          title: isPinned ? 'Unpin announcement' : 'Pin as announcement',
          subtitle: isPinned ? undefined : 'Everyone with an RSVP is told',
          icon: 'megaphone-outline',
          tone: 'purple',
          onPress: () => setCommentPin.mutate({ id, isPinned: !isPinned }),
        },
        !isAuthor && {
          title: 'Report comment',
          icon: 'flag-outline',
          tone: 'warning',
          onPress: () => navigation.navigate('Report', { targetType: 'comment', targetId: id, targetName: title }),
        },
        !isAuthor && {
          title: `Block ${author.displayName}`,
          icon: 'ban-outline',
          isDestructive: true,
          onPress: () => blockUser(author),
        },
        (isAuthor || event.isOrganizer) && {
          title: 'Delete comment',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: confirmDeletion,
        },
      ]}
    />
  );
}
