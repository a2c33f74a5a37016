import type { EventComment } from '@/domain/apiTypes';
import {
  createComment,
  deleteComment,
  listComments,
  setCommentPin,
  type CommentPin,
} from '@/services/api/eventComments';
import { useEventMutation, type EventMutation } from './useEventMutation';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function useComments(eventId: string): PagedQuery<EventComment> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: ['events', 'comments', eventId],
    fetchPage: (cursor) => listComments(api, eventId, cursor),
  });
}

export function useCreateComment(eventId: string): EventMutation<string, EventComment> {
  return useEventMutation(eventId, createComment);
}

export function useDeleteComment(eventId: string): EventMutation<string> {
  return useEventMutation(eventId, deleteComment);
}

export function useSetCommentPin(eventId: string): EventMutation<CommentPin> {
  return useEventMutation(eventId, setCommentPin);
}
