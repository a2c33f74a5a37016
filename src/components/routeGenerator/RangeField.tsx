import type { ReactNode } from 'react';
import { Column, FilterChip, HorizontalScroller, Row, Stepper, Typography } from '@/components/ui';
import type { ValueRange } from '@/utils/routeRequest';

interface RangeFieldProps {
  label: string;
  hint: string;
  range: ValueRange;
  value: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
}

/** A number that can be stepped, or set to a preset in one tap. */
export function RangeField({ label, hint, range, value, formatValue, onChange }: RangeFieldProps): ReactNode {
  const { presets, ...limits } = range;
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column isFlexible>
          <Typography variant="rowTitle">{label}</Typography>
          <Typography variant="secondary" color="neutral">
            {hint}
          </Typography>
        </Column>
        <Stepper {...limits} label={label.toLowerCase()} value={value} formatValue={formatValue} onChange={onChange} />
      </Row>
      <HorizontalScroller>
        {presets.map((preset) => (
          <FilterChip
            key={preset}
            label={formatValue(preset)}
            isSelected={preset === value}
            onPress={() => onChange(preset)}
          />
        ))}
      </HorizontalScroller>
    </Column>
  );
}
