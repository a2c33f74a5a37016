import type { ReactNode } from 'react';
import { useController, useFieldArray, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Field, FilterChip, FormTextField, Row, SectionHeader } from '@/components/ui';
import { spacing } from '@/theme';
import { MAX_MODIFICATION_COUNT, type CarValues } from '@/utils/carForm';
import { modificationCategories } from './modificationCategories';

export function ModificationFields({ control }: { control: Control<CarValues> }): ReactNode {
  const { fields, append, remove } = useFieldArray({ control, name: 'modifications' });
  return (
    <Column gap="md">
      <SectionHeader title="Modifications" />
      {fields.map(({ id }, index) => (
        <ModificationCard key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_MODIFICATION_COUNT && (
        <Button
          label="Add a modification"
          icon="add"
          variant="secondary"
          onPress={() => append({ modificationId: null, name: '', category: 'other', note: '' })}
        />
      )}
    </Column>
  );
}

interface ModificationCardProps {
  control: Control<CarValues>;
  index: number;
  onRemove: () => void;
}

function ModificationCard({ control, index, onRemove }: ModificationCardProps): ReactNode {
  const { value: selectedCategory, onChange: selectCategory } = useController({
    control,
    name: `modifications.${index}.category`,
  }).field;
  return (
    <Card style={styles.card}>
      <FormTextField
        control={control}
        name={`modifications.${index}.name`}
        label="Modification"
        placeholder="What did you change?"
      />
      <Field label="Category">
        <Row style={styles.categories}>
          {modificationCategories.map(({ category, label }) => (
            <FilterChip
              key={category}
              label={label}
              isSelected={category === selectedCategory}
              onPress={() => selectCategory(category)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField control={control} name={`modifications.${index}.note`} label="Note (optional)" />
      <Button
        label="Remove"
        accessibilityLabel="Remove modification"
        icon="trash-outline"
        variant="destructiveText"
        size="compact"
        onPress={onRemove}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  categories: { flexWrap: 'wrap', columnGap: spacing.sm },
});
