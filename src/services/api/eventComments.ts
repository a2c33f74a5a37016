import type { EventComment, EventCommentPage } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function listComments(api: ApiClient, eventId: string, cursor?: string): Promise<EventCommentPage> {
  return (await api.get<EventCommentPage>(`/events/${eventId}/comments`, { params: { cursor } })).data;
}

export async function createComment(api: ApiClient, eventId: string, body: string): Promise<EventComment> {
  return (await api.post<EventComment>(`/events/${eventId}/comments`, { body })).data;
}

export async function deleteComment(api: ApiClient, eventId: string, commentId: string): Promise<void> {
  await api.delete(`/events/${eventId}/comments/${commentId}`);
}

export type CommentPin = Pick<EventComment, 'id' | 'isPinned'>;

export async function setCommentPin(api: ApiClient, eventId: string, { id, isPinned }: CommentPin): Promise<void> {
  await api.request({ method: isPinned ? 'PUT' : 'DELETE', url: `/events/${eventId}/comments/${id}/pin` });
}
