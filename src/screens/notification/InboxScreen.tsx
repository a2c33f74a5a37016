import type { ReactNode } from 'react';
import { RunningDriveCard } from '@/components/liveDrive/RunningDriveCard';
import { NotificationCard } from '@/components/notification/NotificationCard';
import { PagedList, Screen, ScreenHeader, SectionHeader, SkeletonCards } from '@/components/ui';
import type { Notification } from '@/domain/apiTypes';
import {
  useMarkAllNotificationsRead,
  useMarkNotificationRead,
  useNotifications,
  useUnreadNotificationCount,
} from '@/hooks/notifications';
import { useNow } from '@/hooks/useNow';
import type { ScreenProps } from '@/navigation/types';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactNode {
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationRead();
  const markAllRead = useMarkAllNotificationsRead();
  const nowMs = useNow(60_000);

  function openNotification({ id, kind, isRead, eventId, groupId }: Notification): void {
    if (!isRead) markRead.mutate(id);
    if (eventId) navigation.navigate('EventDetail', { eventId });
    else if (groupId) navigation.navigate(kind === 'join_requested' ? 'JoinRequests' : 'GroupDetail', { groupId });
  }

  return (
    <Screen>
      <ScreenHeader title="Inbox" />
      <PagedList
        query={query}
        keyExtractor={(notification) => notification.id}
        header={
          <>
            <RunningDriveCard />
            {unreadCount > 0 && (
              <SectionHeader
                title={`${unreadCount} unread`}
                action={{ label: 'Mark all as read', onPress: markAllRead.mutate }}
              />
            )}
          </>
        }
        renderItem={(notification) => (
          <NotificationCard notification={notification} nowMs={nowMs} onPress={() => openNotification(notification)} />
        )}
        skeleton={<SkeletonCards count={6} thumbnailSize={42} />}
        empty={{
          icon: 'notifications-outline',
          title: 'Nothing new',
          message: 'News from your groups and events will show up here.',
          action: { label: 'Browse groups', onPress: () => navigation.popTo('Tabs', { screen: 'Groups' }) },
        }}
      />
    </Screen>
  );
}
