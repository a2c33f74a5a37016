import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormSubmission } from '@/hooks/useFormSubmit';
import { spacing } from '@/theme';
import { Screen, ScreenFooter } from './Screen';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { SubmitButton } from './SubmitButton';

interface FormScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  submitLabel: string;
  submission: FormSubmission;
}

/** An editor: its fields scroll, and the focused field and the footer stay above the keyboard. */
export function FormScreen({ children, submitLabel, submission, ...headerProps }: FormScreenProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <ScreenHeader {...headerProps} />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <ScreenFooter>
          <SubmitButton label={submitLabel} submission={submission} />
        </ScreenFooter>
      </KeyboardStickyView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.xs } });
