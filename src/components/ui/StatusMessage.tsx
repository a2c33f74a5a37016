import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline } from '@/hooks/connectivity';
import { hasErrorStatus } from '@/services/api/client';
import { spacing, type Tone } from '@/theme';
import { describeError } from '@/utils/errorMessages';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Typography } from './Typography';

export interface StatusMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: ButtonProps;
}

/** The empty, denied or failed state of a screen or section: an icon, a sentence and an action. */
export function StatusMessage({ icon, tone, title, message, action }: StatusMessageProps): ReactNode {
  return (
    <Column gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={68} />
      <Column gap="xs" style={styles.text}>
        <Typography role="heading" variant="section" isCentered>
          {title}
        </Typography>
        {message !== undefined && (
          <Typography color="neutral" isCentered>
            {message}
          </Typography>
        )}
      </Column>
      {action && <Button size="compact" style={styles.action} {...action} />}
    </Column>
  );
}

export function LoadError({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const isOnline = useIsOnline();
  const action: ButtonProps = { label: 'Retry', icon: 'refresh', onPress: onRetry };
  if (hasErrorStatus(error, 404)) {
    return <StatusMessage icon="eye-off-outline" tone="neutral" title="Not available" message={describeError(error)} />;
  }
  if (!isOnline) {
    const message = 'This isn’t saved on your phone yet. It will load when you’re back online.';
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        tone="warning"
        title="You’re offline"
        message={message}
        action={action}
      />
    );
  }
  return (
    <StatusMessage
      icon="alert-circle-outline"
      tone="error"
      title="Couldn’t load this"
      message={describeError(error)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  text: { maxWidth: 300 },
  action: { minWidth: 132 },
});
