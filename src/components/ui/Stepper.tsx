import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playSelectionHaptic } from '@/services/feedback';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Typography } from './Typography';

interface StepperProps {
  /** Completes the buttons' labels "Decrease …" and "Increase …". */
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, step = 1, formatValue = String, onChange }: StepperProps): ReactNode {
  function addToValue(delta: number): void {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <Row gap="sm">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        variant="outlined"
        isDisabled={value <= min}
        onPress={() => addToValue(-step)}
      />
      <Typography aria-live="polite" variant="button" isCentered isTabular style={styles.value}>
        {formatValue(value)}
      </Typography>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        variant="outlined"
        isDisabled={value >= max}
        onPress={() => addToValue(step)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 28 } });
