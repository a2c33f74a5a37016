import type { PropsWithChildren, ReactNode } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyleHook, spacing } from '@/theme';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenProps extends PropsWithChildren {
  /** Lets a map or cover extend under the status bar. */
  isFullBleed?: boolean;
}

export function Screen({ children, isFullBleed }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return <View style={[styles.screen, !isFullBleed && { paddingTop: top }]}>{children}</View>;
}

/** The fixed bar that holds a screen's main action. */
export function ScreenFooter({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: bottom + spacing.sm }]}>{children}</View>;
}

interface ScrollScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
}

/** A header above a scrolling column of cards. */
export function ScrollScreen({ children, footer, onRefresh, ...headerProps }: ScrollScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
        contentContainerStyle={[styles.content, { paddingBottom: spacing.lg + (footer ? 0 : bottom) }]}
      >
        {children}
      </ScrollView>
      {Boolean(footer) && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
