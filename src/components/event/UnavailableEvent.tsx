import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { QueryScreen, Screen } from '@/components/ui';
import { useEventGroup } from '@/hooks/events';

/** Replaces the screen of a members-only event with its group, where the user can ask to join. */
export function UnavailableEvent({ eventId }: { eventId: string }): ReactNode {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const query = useEventGroup(eventId);
  const groupId = query.error ? undefined : query.data?.id;

  useEffect(() => {
    if (isFocused && groupId !== undefined) navigation.dispatch(StackActions.replace('GroupDetail', { groupId }));
  }, [navigation, isFocused, groupId]);

  return (
    <QueryScreen title="Event" query={query}>
      {() => <Screen />}
    </QueryScreen>
  );
}
