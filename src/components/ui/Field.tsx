import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Typography } from './Typography';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, children }: PropsWithChildren<FieldProps>): ReactNode {
  const note = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <Typography variant="label">{label}</Typography>
      {children}
      {note !== undefined && (
        <Typography
          role={errorMessage ? 'alert' : undefined}
          aria-live="polite"
          variant="secondary"
          color={errorMessage ? 'error' : 'neutral'}
        >
          {note}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
