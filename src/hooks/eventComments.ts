import type { EventComment } from '@/domain/apiTypes';
import {
  createComment,
  deleteComment,
  listComments,
  setCommentPin,
  type CommentPin,
} from '@/services/api/eventComments';
import { EVENT_POLL_INTERVAL_MS } from './events';
import { useEventMutation, type EventMutation } from './useEventMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function useComments(eventId: string): PagedQuery<EventComment> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['events', 'comments', eventId],
    fetchPage: (cursor) => listComments(api, eventId, cursor),
    refetchInterval: EVENT_POLL_INTERVAL_MS,
  });
}

/** onCreated runs before the refetch, and also if the caller has unmounted. */
export function useCreateComment(eventId: string, onCreated: () => void): EventMutation<string> {
  return useEventMutation(eventId, (api, _eventId, body: string) => createComment(api, eventId, body).then(onCreated));
}

export function useDeleteComment(eventId: string): EventMutation<string> {
  return useEventMutation(eventId, deleteComment);
}

export function useSetCommentPin(eventId: string): EventMutation<CommentPin> {
  return useEventMutation(eventId, setCommentPin);
}
