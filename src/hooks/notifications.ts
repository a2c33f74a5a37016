import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { Notification } from '@/domain/apiTypes';
import * as notificationsApi from '@/services/api/notifications';
import { invalidateResources } from '@/services/api/queryClient';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

const UNREAD_POLL_INTERVAL_MS = 30_000;
const LIST_QUERY_KEY = ['notifications', 'list'] as const;

export function useNotifications(): PagedQuery<Notification> {
  const { api } = useServices();
  return usePagedQuery({
    queryKey: LIST_QUERY_KEY,
    fetchPage: (cursor) => notificationsApi.listNotifications(api, cursor),
  });
}

/** Polls while the app is in the foreground. A higher count also refetches the resources that notifications are about. */
export function useUnreadNotificationCount(): number {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: ['notifications', 'unreadCount'],
    queryFn: async ({ client, queryKey }) => {
      const unreadCount = await notificationsApi.countUnreadNotifications(api);
      if (unreadCount > (client.getQueryData<number>(queryKey) ?? unreadCount)) {
        void client.invalidateQueries({ queryKey: LIST_QUERY_KEY });
        invalidateResources(client, ['groups', 'events', 'liveDrives']);
      }
      return unreadCount;
    },
    refetchInterval: UNREAD_POLL_INTERVAL_MS,
  });
  return data ?? 0;
}

export function useMarkNotificationRead(): UseMutationResult<void, Error, string> {
  const { api } = useServices();
  return useMutation({
    mutationFn: (notificationId) => notificationsApi.markNotificationRead(api, notificationId),
    // After a failure the row stays unread, which needs no toast above the screen that it opened.
    meta: { invalidates: ['notifications'], hasInlineError: true },
  });
}

export function useMarkAllNotificationsRead(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  return useMutation({
    mutationFn: () => notificationsApi.markAllNotificationsRead(api),
    meta: { invalidates: ['notifications'] },
  });
}
