import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Column, HorizontalScroller, IconButton, Notice } from '@/components/ui';
import { usePhotoUpload } from '@/hooks/media';
import { radii, spacing } from '@/theme';
import { MAX_CAR_PHOTO_COUNT, type CarValues } from '@/utils/carForm';
import { CarPhoto, CarPicture } from './CarPicture';

export function CarPhotosField({ control }: { control: Control<CarValues> }): ReactNode {
  const color = useWatch({ control, name: 'color' }) ?? undefined;
  const {
    field: { value: photoUrls, onChange },
    fieldState: { error },
  } = useController({ control, name: 'photoUrls' });
  const { choosePhoto, isUploading } = usePhotoUpload((url) => onChange([...photoUrls, url]));

  return (
    <Column gap="sm">
      {photoUrls.length === 0 ? (
        <CarPicture car={{ color, photoUrls }} style={styles.picture} />
      ) : (
        <HorizontalScroller>
          {photoUrls.map((url, index) => (
            <View key={url}>
              <CarPhoto url={url} style={[styles.picture, styles.photo]} />
              <IconButton
                icon="close"
                label={`Remove photo ${index + 1}`}
                variant="scrim"
                onPress={() => onChange(photoUrls.filter((otherUrl) => otherUrl !== url))}
                style={styles.removeButton}
              />
            </View>
          ))}
        </HorizontalScroller>
      )}
      {error?.message !== undefined && <Notice tone="error" message={error.message} />}
      <Button
        label={`Add a photo (${photoUrls.length} of ${MAX_CAR_PHOTO_COUNT})`}
        icon="camera-outline"
        variant="secondary"
        size="compact"
        isLoading={isUploading}
        isDisabled={photoUrls.length >= MAX_CAR_PHOTO_COUNT}
        onPress={choosePhoto}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { height: 140, borderRadius: radii.card },
  photo: { width: 200 },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
