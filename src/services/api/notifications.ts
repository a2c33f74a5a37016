import type { NotificationPage, UnreadNotificationCount } from '@/domain/apiTypes';
import type { ApiClient } from './client';

export async function listNotifications(api: ApiClient, cursor?: string): Promise<NotificationPage> {
  return (await api.get<NotificationPage>('/notifications', { params: { cursor } })).data;
}

export async function countUnreadNotifications(api: ApiClient): Promise<number> {
  return (await api.get<UnreadNotificationCount>('/notifications/unread-count')).data.unreadCount;
}

export async function markNotificationRead(api: ApiClient, notificationId: string): Promise<void> {
  await api.post(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead(api: ApiClient): Promise<void> {
  await api.post('/notifications/read');
}
