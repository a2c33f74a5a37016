import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStyleHook, radii } from '@/theme';
import { Touchable } from './Touchable';

export const CARD_PADDING = 14;

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Lets the content reach the border, for covers and rows. */
  isFlush?: boolean;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  isFlush,
  isSelected,
  style,
  testID,
}: CardProps): ReactNode {
  const styles = useStyles();
  const sharedProps = {
    children,
    testID,
    'aria-label': accessibilityLabel,
    style: [styles.card, !isFlush && styles.padded, isSelected && styles.selected, style],
  };
  return onPress ? (
    <Touchable {...sharedProps} aria-selected={isSelected} onPress={() => onPress()} />
  ) : (
    <View {...sharedProps} />
  );
}

export function Separator({ isInset }: { isInset?: boolean }): ReactNode {
  const styles = useStyles();
  return <Divider style={[styles.separator, isInset && styles.insetSeparator]} />;
}

/** A card of rows with a separator between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  return (
    <Card isFlush>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator isInset />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  padded: { padding: CARD_PADDING },
  selected: { borderColor: tones.primary.text, boxShadow: `0 0 0 1px ${tones.primary.text}` },
  separator: { height: 1, backgroundColor: colors.border },
  insetSeparator: { marginHorizontal: CARD_PADDING },
}));
