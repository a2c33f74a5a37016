import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyleHook, fixedColors, floatingShadow, radii, sizes } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import type { ContentColor } from './Typography';

export interface IconAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** 'floating' is for maps, 'scrim' for covers, and 'outlined' stands beside a Button. */
export type IconButtonVariant = 'plain' | 'floating' | 'scrim' | 'outlined' | 'filled';

interface IconButtonProps extends IconAction {
  variant?: IconButtonVariant;
  color?: ContentColor;
  size?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const {
    icon,
    label,
    onPress,
    variant = 'plain',
    color = 'text',
    size = sizes.touchTarget,
    isDisabled,
    style,
  } = props;
  const styles = useStyles();
  const hasDarkFill = variant === 'scrim' || variant === 'filled';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, isDisabled && styles.disabled, style]}
    >
      <Icon name={icon} size={size >= sizes.drivingTarget ? 28 : 22} color={hasDarkFill ? 'white' : color} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  disabled: { opacity: 0.4 },
  plain: {},
  floating: { backgroundColor: colors.surface, boxShadow: floatingShadow, borderWidth: 1, borderColor: colors.border },
  scrim: { backgroundColor: fixedColors.scrim },
  outlined: {
    backgroundColor: colors.mutedSurface,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  filled: { backgroundColor: colors.primaryFill },
}));
