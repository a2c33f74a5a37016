import type { ReactNode } from 'react';
import { ListRow, RowGroup } from '@/components/ui';
import { useDeleteAccount } from '@/hooks/account';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import { useServices } from '@/hooks/useServices';
import { requestConfirmation, showErrorToast } from '@/services/feedback';
import { formatCount } from '@/utils/text';

const DELETION_TEXT =
  'Your drives, routes, cars, photos and comments are deleted at once, and can’t be brought back. Each group you own passes to another member.';
const SUBSCRIPTION_TEXT = 'This doesn’t cancel Camber Pro. Cancel it in your app store.';

export function AccountSettings(): ReactNode {
  const { auth, sessionSync } = useServices();
  const user = useCurrentUser();
  const deleteAccount = useDeleteAccount();

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = await sessionSync.countUnsyncedSessions();
    const isConfirmed = await requestConfirmation({
      title: unsyncedCount > 0 ? `${formatCount(unsyncedCount, 'drive')} not synced yet` : 'Sign out?',
      message:
        unsyncedCount > 0
          ? 'Unsynced drives are only on this phone. They upload when you next sign in here, and are lost if you delete the app.'
          : `You can sign back in as ${user.email} at any time.`,
      confirmLabel: 'Sign out',
      isDestructive: unsyncedCount > 0,
    });
    if (isConfirmed) await auth.signOut('userRequest');
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete the account of ${user.displayName}?`,
      message: user.isPro ? `${DELETION_TEXT}\n\n${SUBSCRIPTION_TEXT}` : DELETION_TEXT,
      confirmLabel: 'Delete my account',
      isDestructive: true,
    });
    if (isConfirmed) deleteAccount.mutate();
  }

  return (
    <RowGroup>
      <ListRow
        icon="log-out-outline"
        tone="neutral"
        title="Sign out"
        trailing={null}
        onPress={() => void confirmSignOut().catch(showErrorToast)}
      />
      <ListRow
        icon="trash-outline"
        tone="error"
        title={deleteAccount.isPending ? 'Deleting…' : 'Delete account'}
        titleColor="error"
        trailing={null}
        onPress={deleteAccount.isPending ? undefined : () => void confirmDeletion()}
      />
    </RowGroup>
  );
}
