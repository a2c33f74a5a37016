import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { Button, Column, Typography } from '@/components/ui';
import { useConfirmationStore } from '@/store/confirmation.store';
import { createStyleHook, radii, spacing } from '@/theme';

/** Shows the dialog of requestConfirmation. */
export function ConfirmationHost(): ReactNode {
  const styles = useStyles();
  const { isOpen, request } = useConfirmationStore();
  if (!request) return null;

  function resolveRequest(isConfirmed: boolean): void {
    useConfirmationStore.setState({ isOpen: false });
    request?.resolve(isConfirmed);
  }

  return (
    <Portal>
      <Modal visible={isOpen} onDismiss={() => resolveRequest(false)} contentContainerStyle={styles.dialog}>
        <ScrollView role="alertdialog" bounces={false} contentContainerStyle={styles.content}>
          <Column gap="sm">
            <Typography role="heading" variant="title">
              {request.title}
            </Typography>
            <Typography color="neutral">{request.message}</Typography>
          </Column>
          <Column gap="sm">
            <Button
              label={request.confirmLabel}
              variant={request.isDestructive ? 'destructive' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button label={request.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => resolveRequest(false)} />
          </Column>
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: spacing.xl,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.xl, padding: spacing.xl },
}));
