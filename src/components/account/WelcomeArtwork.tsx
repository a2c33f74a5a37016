import welcomeImage from '@assets/welcome.jpg';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export function WelcomeArtwork(): ReactNode {
  return <Image accessible={false} source={welcomeImage} contentPosition="top" style={StyleSheet.absoluteFill} />;
}
