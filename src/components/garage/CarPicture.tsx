import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Car } from '@/domain/apiTypes';
import { useMediaUri } from '@/hooks/media';
import { useTheme } from '@/theme';
import { carPaints } from '@/theme/carColors';
import { CarDrawing } from './CarDrawing';

export function CarPhoto({ url, style }: { url: string; style: StyleProp<ImageStyle> }): ReactNode {
  return <Image accessible={false} source={{ uri: useMediaUri(url) }} recyclingKey={url} style={style} />;
}

interface CarPictureProps {
  car: Pick<Car, 'color' | 'photoUrls'>;
  style: StyleProp<ViewStyle>;
}

/** The car's first photo, above a drawing in its colour that shows when there is none or it cannot load. */
export function CarPicture({ car, style }: CarPictureProps): ReactNode {
  const { paint, tone } = carPaints[car.color ?? 'silver'];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor }, style]}>
      <CarDrawing paint={paint} />
      {car.photoUrls.length > 0 && <CarPhoto url={car.photoUrls[0]} style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
