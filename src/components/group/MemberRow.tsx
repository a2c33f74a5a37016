import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { Avatar, Card, ListRow } from '@/components/ui';
import type { GroupMember } from '@/domain/apiTypes';
import { joinDetails } from '@/utils/text';
import { roleLabels } from './groupLabels';

export function MemberRow({
  member: { user, role, statusChangedAt },
  trailing,
}: {
  member: GroupMember;
  trailing?: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.displayName}
        subtitle={joinDetails(roleLabels[role], `Joined ${dayjs(statusChangedAt).format('MMM YYYY')}`)}
        subtitleColor={role === 'member' ? 'neutral' : 'primary'}
        trailing={trailing}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      />
    </Card>
  );
}
