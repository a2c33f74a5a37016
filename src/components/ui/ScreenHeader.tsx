import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '@/theme';
import { IconButton, type IconAction, type IconButtonVariant } from './IconButton';
import { Row } from './Stack';
import { Typography } from './Typography';

export function BackButton({ variant }: { variant?: IconButtonVariant }): ReactNode {
  const navigation = useNavigation();
  return <IconButton icon="chevron-back" label="Back" variant={variant} onPress={() => navigation.goBack()} />;
}

export interface ScreenHeaderProps {
  title?: string;
  actions?: IconAction[];
  buttonVariant?: IconButtonVariant;
  /** A tab has no Back button. */
  isTabRoot?: boolean;
}

/** The bar of a pushed screen: Back, a centred title and actions. */
export function ScreenHeader({
  title,
  actions = [],
  buttonVariant = 'plain',
  isTabRoot,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="sm" style={[styles.bar, buttonVariant === 'plain' && styles.plainBar]}>
      {isTabRoot ? (
        <View style={{ width: actions.length * sizes.touchTarget }} />
      ) : (
        <BackButton variant={buttonVariant} />
      )}
      <Typography
        role={title ? 'heading' : undefined}
        variant="section"
        isCentered
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Typography>
      <Row gap={buttonVariant === 'plain' ? undefined : 'sm'} style={styles.actions}>
        {actions.map((action) => (
          <IconButton key={action.label} variant={buttonVariant} {...action} />
        ))}
      </Row>
    </Row>
  );
}

/** The large title of a tab, with its buttons as children. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Row gap="sm" style={[styles.bar, styles.tabBar]}>
      <Typography role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
        {title}
      </Typography>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.header, paddingHorizontal: spacing.lg, pointerEvents: 'box-none' },
  plainBar: { paddingHorizontal: spacing.sm },
  tabBar: { marginBottom: 6 },
  title: { flex: 1, pointerEvents: 'none' },
  actions: { minWidth: sizes.touchTarget },
});
