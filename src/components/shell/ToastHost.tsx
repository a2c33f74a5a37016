import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon, Row, Typography } from '@/components/ui';
import { createStyleHook, floatingShadow, radii, sizes, spacing } from '@/theme';

function ToastMessage({ tone, message }: { tone: 'success' | 'error'; message?: string }): ReactNode {
  const styles = useStyles();
  if (!message) return null;
  return (
    <Row gap="sm" role="status" aria-live="polite" style={styles.toast}>
      <Icon name={tone === 'success' ? 'checkmark-circle' : 'alert-circle'} color={tone} size={22} />
      <Typography variant="rowTitle" style={styles.message}>
        {message}
      </Typography>
    </Row>
  );
}

const toastRenderers: ToastConfig = {
  success: ({ text1 }) => <ToastMessage tone="success" message={text1} />,
  error: ({ text1 }) => <ToastMessage tone="error" message={text1} />,
};

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={toastRenderers} topOffset={top + sizes.header} swipeable={false} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
}));
