import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Avatar, Button, Column, Field, FormTextField, Row, SegmentedControl, type Segment } from '@/components/ui';
import { usePhotoUpload } from '@/hooks/media';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ProfileValues } from '@/utils/accountSchemas';
import type { DistanceUnit } from '@/utils/units';

export const unitSegments: Segment<DistanceUnit>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export function ProfileFields({ control }: { control: Control<ProfileValues> }): ReactNode {
  const { id, email } = useCurrentUser();
  const displayName = useWatch({ control, name: 'displayName' });
  const { value: avatarUrl, onChange: setAvatarUrl } = useController({ control, name: 'avatarUrl' }).field;
  const { value: unit, onChange: setUnit } = useController({ control, name: 'unit' }).field;
  const { choosePhoto, isUploading } = usePhotoUpload(setAvatarUrl);

  return (
    <>
      <Column gap="xs" style={styles.avatar}>
        <Avatar user={{ id, displayName: displayName.trim() || email, avatarUrl: avatarUrl ?? undefined }} size={96} />
        <Row gap="sm">
          <Button
            label={avatarUrl ? 'Change photo' : 'Add a photo'}
            icon="camera-outline"
            variant="text"
            size="compact"
            isLoading={isUploading}
            onPress={choosePhoto}
          />
          {avatarUrl !== null && (
            <Button
              label="Remove"
              accessibilityLabel="Remove photo"
              variant="destructiveText"
              size="compact"
              onPress={() => setAvatarUrl(null)}
            />
          )}
        </Row>
      </Column>
      <FormTextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Other drivers see this name."
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Field label="Distances in">
        <SegmentedControl segments={unitSegments} value={unit} onChange={setUnit} />
      </Field>
    </>
  );
}

const styles = StyleSheet.create({ avatar: { alignItems: 'center' } });
