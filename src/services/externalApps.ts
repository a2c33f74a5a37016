import { Linking, Platform } from 'react-native';
import type { Coordinate } from '@/domain/apiTypes';
import { showFailureToast } from './feedback';

/** Opens the phone's maps app at a destination. */
export function openDirections({ lat, lon }: Coordinate): void {
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  const url =
    Platform.OS === 'android' ? `geo:0,0?q=${destination}` : `https://maps.apple.com/?daddr=${destination}&dirflg=d`;
  Linking.openURL(url).catch(() => showFailureToast('No maps app was found on this phone.'));
}

export function callPhoneNumber(phoneNumber: string): void {
  // In "+49 (0)171…" the trunk prefix in parentheses is not dialled.
  const dialString = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1').replace(/[^+\d]/g, '');
  Linking.openURL(`tel:${dialString}`).catch(() => showFailureToast('This device can’t make calls.'));
}
