import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { IconButton, Row } from '@/components/ui';
import { useCreateComment } from '@/hooks/eventComments';
import { createStyleHook, radii, sizes, spacing, textStyles, useTheme } from '@/theme';

const MAX_COMMENT_LENGTH = 1000;

/** The caller holds the draft, so that it survives a change of section. */
export interface CommentDraftProps {
  draft: string;
  onChangeDraft: (draft: string) => void;
}

export function CommentComposer({ eventId, draft, onChangeDraft }: CommentDraftProps & { eventId: string }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const createComment = useCreateComment(eventId, () => onChangeDraft(''));
  return (
    <Row gap="sm">
      <TextInput
        multiline
        aria-label="Comment"
        placeholder="Write a comment"
        placeholderTextColor={colors.secondaryText}
        maxLength={MAX_COMMENT_LENGTH}
        value={draft}
        onChangeText={onChangeDraft}
        style={styles.input}
      />
      <IconButton
        icon="arrow-up"
        label="Send comment"
        variant="filled"
        isDisabled={draft.trim() === '' || createComment.isPending}
        onPress={() => createComment.mutate(draft)}
      />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: sizes.touchTarget * 3,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    color: colors.text,
  },
}));
