import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Card, QueryView, SectionHeader, StatusMessage } from '@/components/ui';
import type { Group } from '@/domain/apiTypes';
import type { PagedQuery } from '@/hooks/usePagedQuery';
import { GroupCard, GroupCardSkeletons } from './GroupCard';

export function MyGroupsSection({ query }: { query: PagedQuery<Group> }): ReactNode {
  return (
    <>
      <SectionHeader title="My groups" />
      <QueryView query={query} skeleton={<GroupCardSkeletons />}>
        {(groups) =>
          groups.length === 0 ? <NoGroupsCard /> : groups.map((group) => <GroupCard key={group.id} group={group} />)
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label="Show more"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </>
  );
}

function NoGroupsCard(): ReactNode {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <StatusMessage
        icon="people-outline"
        title="Drive with your people"
        message="Start a group for your club or friends, or join one that’s already on the road."
        action={{ label: 'Create a group', variant: 'gradient', onPress: () => navigation.navigate('GroupEditor') }}
      />
    </Card>
  );
}
