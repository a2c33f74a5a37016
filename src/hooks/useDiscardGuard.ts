import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { requestConfirmation } from '@/services/feedback';

const formQuestion = { title: 'Discard your changes?', message: 'What you entered here hasn’t been saved.' };

/** Asks before a screen with unsaved edits closes. A form's save function may navigate away without the question. */
export function useDiscardGuard(
  { isDirty, isSubmitting }: { isDirty: boolean; isSubmitting: boolean },
  question: typeof formQuestion = formQuestion,
): void {
  const navigation = useNavigation();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const shouldDiscard = await requestConfirmation({
      ...question,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });
}
