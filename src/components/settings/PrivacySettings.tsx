import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ListRow, Pill, RowGroup, SwitchRow } from '@/components/ui';
import { useAccountSettings, useSendEmailConfirmation } from '@/hooks/account';
import { useProGate } from '@/hooks/useProGate';
import { showSuccessToast } from '@/services/feedback';

export function PrivacySettings(): ReactNode {
  const navigation = useNavigation();
  const { user, changeSettings } = useAccountSettings();
  const runWithPro = useProGate();
  const sendConfirmation = useSendEmailConfirmation();

  function setGhostMode(ghostMode: boolean): void {
    if (ghostMode) void runWithPro('ghostMode', () => changeSettings({ ghostMode }));
    else changeSettings({ ghostMode });
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="eye-off-outline"
        tone="purple"
        title="Ghost Mode"
        titleAccessory={!user.isPro && <Pill label="Pro" tone="warning" />}
        subtitle="Hides you from the global leaderboard, public groups’ leaderboards and anyone outside a live drive you’re in"
        value={user.ghostMode}
        onChange={setGhostMode}
      />
      <SwitchRow
        icon="mail-outline"
        title="E-mail notices"
        subtitle="When something changes your plans"
        value={user.emailNoticesEnabled}
        onChange={(emailNoticesEnabled) => changeSettings({ emailNoticesEnabled })}
      />
      {user.emailNoticesEnabled && !user.isEmailConfirmed && (
        <ListRow
          icon="mail-unread-outline"
          tone="warning"
          title="Confirm your e-mail"
          subtitle={sendConfirmation.isPending ? 'Sending…' : 'Notices start once you do. Tap for a new link.'}
          onPress={() =>
            sendConfirmation.mutate(undefined, { onSuccess: () => showSuccessToast(`Link sent to ${user.email}`) })
          }
        />
      )}
      <ListRow
        icon="ban-outline"
        tone="error"
        title="Blocked drivers"
        onPress={() => navigation.navigate('BlockedUsers')}
      />
      <ListRow
        icon="shield-checkmark-outline"
        tone="success"
        title="Your data and map credits"
        onPress={() => navigation.navigate('DataAndCredits')}
      />
    </RowGroup>
  );
}
