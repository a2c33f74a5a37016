import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createStyleHook, fixedColors, radii, sizes, spacing, useTheme } from '@/theme';
import { GradientFill } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';
import { resolveContentColor, Typography, type ContentColor } from './Typography';

/** 'gradient' is for the one main action of a screen. */
type ButtonVariant = 'gradient' | 'primary' | 'secondary' | 'destructive' | 'text' | 'destructiveText';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'compact' | 'regular' | 'driving';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const contentColors: Record<ButtonVariant, ContentColor> = {
  gradient: 'white',
  primary: 'white',
  secondary: 'text',
  destructive: 'white',
  text: 'primary',
  destructiveText: 'error',
};

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', size = 'regular', icon, isLoading, isDisabled, style } = props;
  const styles = useStyles();
  const theme = useTheme();
  const color = contentColors[variant];
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {variant === 'gradient' && <GradientFill name="action" />}
      <Row gap="sm" style={styles.content}>
        {isLoading && <ActivityIndicator color={resolveContentColor(theme, color)} />}
        {!isLoading && icon && <Icon name={icon} color={color} size={size === 'driving' ? 24 : 20} />}
        <Typography variant={size === 'driving' ? 'section' : 'button'} color={color} isCentered style={styles.label}>
          {label}
        </Typography>
      </Row>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
  content: { justifyContent: 'center' },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
  compact: { minHeight: sizes.touchTarget },
  regular: { minHeight: sizes.button },
  driving: { minHeight: sizes.drivingTarget },
  gradient: { backgroundColor: colors.primaryFill },
  primary: { backgroundColor: colors.primaryFill },
  secondary: { backgroundColor: colors.mutedSurface, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: fixedColors.dangerFill },
  text: { paddingHorizontal: spacing.sm },
  destructiveText: { paddingHorizontal: spacing.sm },
}));
