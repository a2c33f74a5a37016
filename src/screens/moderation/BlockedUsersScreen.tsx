import type { ReactNode } from 'react';
import { Avatar, Button, Card, ListRow, Notice, PagedList, Screen, ScreenHeader, SkeletonCards } from '@/components/ui';
import { useBlockedUsers, useUnblockUser } from '@/hooks/moderation';
import type { ScreenProps } from '@/navigation/types';

export function BlockedUsersScreen({ navigation }: ScreenProps<'BlockedUsers'>): ReactNode {
  const query = useBlockedUsers();
  const unblockUser = useUnblockUser();
  return (
    <Screen>
      <ScreenHeader title="Blocked drivers" />
      <PagedList
        query={query}
        keyExtractor={(user) => user.id}
        header={
          Boolean(query.data?.length) && (
            <Notice tone="primary" message="You don’t see each other’s comments, routes or live positions." />
          )
        }
        renderItem={(user) => (
          <Card isFlush>
            <ListRow
              leading={<Avatar user={user} />}
              title={user.displayName}
              trailing={
                <Button
                  label="Unblock"
                  accessibilityLabel={`Unblock ${user.displayName}`}
                  variant="text"
                  size="compact"
                  onPress={() => unblockUser(user)}
                />
              }
              onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
            />
          </Card>
        )}
        skeleton={<SkeletonCards count={3} thumbnailSize={42} />}
        empty={{
          icon: 'shield-checkmark-outline',
          tone: 'success',
          title: 'You haven’t blocked anyone',
          message: 'To block a driver, open the menu on their profile.',
        }}
      />
    </Screen>
  );
}
