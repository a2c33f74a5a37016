import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MapCanvas, type MapCanvasProps } from '@/components/map';
import { IconButton } from '@/components/ui';
import { sizes, spacing } from '@/theme';

/** A map that follows camera until the user moves it, and then offers to follow again. */
export function FollowingMap({ camera, ...mapProps }: MapCanvasProps): ReactNode {
  const [frozenCamera, setFrozenCamera] = useState<MapCanvasProps['camera'] | null>(null);
  const [revision, setRevision] = useState(0);

  function resumeFollowing(): void {
    setFrozenCamera(null);
    setRevision(revision + 1);
  }

  return (
    <>
      <MapCanvas
        {...mapProps}
        camera={{ ...(frozenCamera ?? camera), revision }}
        onGesture={() => setFrozenCamera(frozenCamera ?? camera)}
      />
      {frozenCamera && (
        <IconButton
          icon="navigate"
          label="Follow me"
          variant="floating"
          color="primary"
          size={sizes.drivingTarget}
          style={[styles.followButton, { bottom: (mapProps.insets?.bottom ?? 0) + spacing.xxl }]}
          onPress={resumeFollowing}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ followButton: { position: 'absolute', right: spacing.lg } });
