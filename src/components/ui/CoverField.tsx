import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePhotoUpload } from '@/hooks/media';
import { radii, spacing } from '@/theme';
import { Button } from './Button';
import { CoverImage, type Cover } from './CoverImage';
import { IconButton } from './IconButton';
import { Row } from './Stack';

export function CoverField({
  cover,
  onChange,
}: {
  cover: Cover;
  onChange: (coverUrl: string | null) => void;
}): ReactNode {
  const { choosePhoto, isUploading } = usePhotoUpload(onChange);
  const hasPhoto = Boolean(cover.coverUrl);
  return (
    <Row gap="sm" style={styles.field}>
      <CoverImage cover={cover} />
      {hasPhoto && (
        <IconButton icon="trash-outline" label="Remove cover" variant="outlined" onPress={() => onChange(null)} />
      )}
      <Button
        label={hasPhoto ? 'Change cover' : 'Add a cover'}
        icon="image-outline"
        variant="secondary"
        size="compact"
        isLoading={isUploading}
        onPress={choosePhoto}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    height: 148,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
