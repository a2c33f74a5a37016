import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pill } from '@/components/ui';
import type { Car } from '@/domain/apiTypes';
import { spacing } from '@/theme';
import { CarPicture } from './CarPicture';

const GALLERY_HEIGHT = 236;

/** The hero of a car's page: its photos, one a page, or its drawing. */
export function CarGallery({ car }: { car: Car }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [width, setWidth] = useState(0);
  const [photoIndex, setPhotoIndex] = useState(0);
  const pictureStyle = { height: top + GALLERY_HEIGHT, paddingTop: top + spacing.xl };

  if (car.photoUrls.length < 2) return <CarPicture car={car} style={pictureStyle} />;
  return (
    <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={(event) => setPhotoIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {car.photoUrls.map((url) => (
          <CarPicture key={url} car={{ color: car.color, photoUrls: [url] }} style={[pictureStyle, { width }]} />
        ))}
      </ScrollView>
      <Pill label={`${photoIndex + 1} of ${car.photoUrls.length}`} icon="images" style={styles.counter} />
    </View>
  );
}

const styles = StyleSheet.create({ counter: { position: 'absolute', right: spacing.lg, bottom: spacing.md } });
