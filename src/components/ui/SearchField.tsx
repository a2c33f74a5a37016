import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { createStyleHook, fontFamilies, radii, sizes, spacing, textStyles, useTheme } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Stack';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="search" color="neutral" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCorrect={false}
        maxLength={MAX_QUERY_LENGTH}
        returnKeyType="search"
        placeholderTextColor={colors.secondaryText}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton icon="close-circle" label="Clear search" color="neutral" onPress={() => props.onChangeText('')} />
      )}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  field: {
    paddingLeft: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    fontFamily: fontFamilies.regular,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
}));
