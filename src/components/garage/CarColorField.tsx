import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { Field, Row, Touchable } from '@/components/ui';
import { createStyleHook, radii, sizes } from '@/theme';
import { carPaints } from '@/theme/carColors';
import type { CarValues } from '@/utils/carForm';
import { capitalizeText } from '@/utils/text';

export function CarColorField({ control }: { control: Control<CarValues> }): ReactNode {
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'color' }).field;
  return (
    <Field
      label={value ? `Colour: ${capitalizeText(value)}` : 'Colour'}
      hint="Helps others find you at the meeting point."
    >
      <Row role="radiogroup" gap="sm" style={styles.swatches}>
        {Object.entries(carPaints).map(([color, { paint }]) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={capitalizeText(color)}
            aria-checked={color === value}
            onPress={() => onChange(color === value ? null : color)}
            style={[styles.target, color === value && styles.selected]}
          >
            <View style={[styles.swatch, { backgroundColor: paint }]} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyleHook(({ colors, tones }) => ({
  swatches: { flexWrap: 'wrap' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderRadius: radii.full,
    borderWidth: 2.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: tones.primary.text },
  swatch: { flex: 1, borderRadius: radii.full, borderWidth: 1, borderColor: colors.inputBorder },
}));
