import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PagedList, ScreenFooter, SkeletonCards, Typography } from '@/components/ui';
import type { Event, EventComment } from '@/domain/apiTypes';
import { useComments } from '@/hooks/eventComments';
import { useNow } from '@/hooks/useNow';
import { CommentCard } from './CommentCard';
import { CommentComposer, type CommentDraftProps } from './CommentComposer';
import { CommentSheet } from './CommentSheet';

const AGE_UPDATE_INTERVAL_MS = 30_000;

export function EventComments({ event, ...draftProps }: CommentDraftProps & { event: Event }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const query = useComments(event.id);
  const nowMs = useNow(AGE_UPDATE_INTERVAL_MS);
  const [selection, setSelection] = useState<{ comment: EventComment; isOpen: boolean }>();
  const { announcement } = event;
  const comments =
    announcement && query.data ? [announcement, ...query.data.filter(({ id }) => id !== announcement.id)] : query.data;

  function renderComment(comment: EventComment): ReactElement {
    return (
      <CommentCard
        comment={comment}
        isByOrganizer={event.organizers.some(({ id }) => id === comment.author.id)}
        nowMs={nowMs}
        onOpenMenu={() => setSelection({ comment, isOpen: true })}
      />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset keyboardVerticalOffset={-bottom} style={styles.section}>
      <PagedList
        query={{ ...query, data: comments }}
        keyExtractor={(comment) => comment.id}
        renderItem={renderComment}
        skeleton={<SkeletonCards thumbnailSize={42} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No comments yet',
          message: 'Ask a question, or offer a passenger seat.',
        }}
      />
      <ScreenFooter>
        {event.membershipRequirement === 'none' ? (
          <CommentComposer eventId={event.id} {...draftProps} />
        ) : (
          <Typography variant="secondary" color="neutral" isCentered>
            Members of {event.groupName} can comment.
          </Typography>
        )}
      </ScreenFooter>
      {selection && (
        <CommentSheet {...selection} event={event} onClose={() => setSelection({ ...selection, isOpen: false })} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ section: { flex: 1 } });
