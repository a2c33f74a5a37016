import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Card, CARD_PADDING, ListRow, Row } from '@/components/ui';
import type { GroupMember } from '@/domain/apiTypes';
import { useAnswerJoinRequest } from '@/hooks/groupMembers';
import { showSuccessToast } from '@/services/feedback';
import { formatTimestampAge } from '@/utils/time';

interface JoinRequestCardProps {
  groupId: string;
  request: GroupMember;
  nowMs: number;
}

export function JoinRequestCard({
  groupId,
  request: { user, statusChangedAt },
  nowMs,
}: JoinRequestCardProps): ReactNode {
  const navigation = useNavigation();
  const { mutate, isPending, variables } = useAnswerJoinRequest(groupId);

  function answerRequest(isApproved: boolean): void {
    const message = isApproved ? `${user.displayName} is now a member` : 'Request declined';
    mutate({ userId: user.id, isApproved }, { onSuccess: () => showSuccessToast(message) });
  }

  function renderButton(label: string, isApproved: boolean): ReactNode {
    return (
      <Button
        label={label}
        accessibilityLabel={`${label} ${user.displayName}`}
        variant={isApproved ? 'primary' : 'secondary'}
        size="compact"
        isLoading={isPending && variables.isApproved === isApproved}
        isDisabled={isPending && variables.isApproved !== isApproved}
        onPress={() => answerRequest(isApproved)}
        style={styles.button}
      />
    );
  }

  return (
    <Card isFlush>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.displayName}
        subtitle={formatTimestampAge(statusChangedAt, nowMs)}
        onPress={() => navigation.navigate('UserProfile', { userId: user.id })}
      />
      <Row gap="sm" style={styles.buttons}>
        {renderButton('Decline', false)}
        {renderButton('Approve', true)}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { padding: CARD_PADDING, paddingTop: 0 }, button: { flex: 1 } });
