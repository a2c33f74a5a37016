import alpineCover from '@assets/covers/alpine.jpg';
import dawnCover from '@assets/covers/dawn.jpg';
import duskCover from '@assets/covers/dusk.jpg';
import forestCover from '@assets/covers/forest.jpg';
import nightCover from '@assets/covers/night.jpg';
import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp } from 'react-native';
import { useMediaUri } from '@/hooks/media';
import { chooseById } from '@/utils/stableChoice';

const defaultCovers = [alpineCover, dawnCover, duskCover, forestCover, nightCover];

export interface Cover {
  /** Chooses the default cover. */
  id: string;
  coverUrl?: string | null;
}

/** Without a style it fills its parent. */
export function CoverImage({ cover, style }: { cover: Cover; style?: StyleProp<ImageStyle> }): ReactNode {
  const uri = useMediaUri(cover.coverUrl);
  return (
    <Image
      accessible={false}
      source={uri ? { uri } : chooseById(cover.id, defaultCovers)}
      recyclingKey={uri ?? cover.id}
      style={style ?? StyleSheet.absoluteFill}
    />
  );
}
