import { useState, type ReactNode } from 'react';
import { GroupCard, GroupCardSkeletons } from '@/components/group/GroupCard';
import { MyGroupsSection } from '@/components/group/MyGroupsSection';
import { Button, PagedList, Screen, SearchField, SectionHeader, TabHeader } from '@/components/ui';
import { useDiscoverableGroups, useMyGroupsAndRequests } from '@/hooks/groups';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { TabScreenProps } from '@/navigation/types';

export function GroupsScreen({ navigation }: TabScreenProps<'Groups'>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const myGroups = useMyGroupsAndRequests(search);
  const discoverableGroups = useDiscoverableGroups(search);
  const hasNoOwnMatch = search !== '' && myGroups.data?.length === 0;
  // If neither section loaded, the list's one error stands for both.
  const haveBothFailed = myGroups.isLoadingError && discoverableGroups.isLoadingError;

  function refetchSections(): Promise<unknown> {
    return Promise.all([myGroups.refetch(), discoverableGroups.refetch()]);
  }

  return (
    <Screen>
      <TabHeader title="Groups">
        <Button label="Create" icon="add" size="compact" onPress={() => navigation.navigate('GroupEditor')} />
      </TabHeader>
      <PagedList
        query={{ ...discoverableGroups, refetch: refetchSections }}
        keyExtractor={(group) => group.id}
        header={
          <>
            <SearchField placeholder="Search groups" value={searchText} onChangeText={setSearchText} />
            {!haveBothFailed && !hasNoOwnMatch && <MyGroupsSection query={myGroups} />}
            {!haveBothFailed && <SectionHeader title="Discover" />}
          </>
        }
        renderItem={(group) => <GroupCard group={group} />}
        skeleton={<GroupCardSkeletons />}
        empty={{
          icon: search ? 'search-outline' : 'compass-outline',
          tone: 'neutral',
          title: search ? `No groups to join for “${search}”` : 'No public groups to join',
          message: 'Private groups aren’t listed. Ask a member for the link.',
        }}
      />
    </Screen>
  );
}
