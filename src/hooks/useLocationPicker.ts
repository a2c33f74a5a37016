import { useNavigation } from '@react-navigation/native';
import type { LatLon } from '@/domain/geometry';
import type { NamedLocation } from '@/domain/namedLocation';
import { ScreenResults } from './screenResult';

export const locationResults = new ScreenResults<NamedLocation>();

export interface LocationPickerOptions {
  title: string;
  /** The user's position by default. */
  initialPosition?: LatLon;
}

export interface LocationSearchOptions {
  /** Results near it come first. The user's position by default. */
  origin?: LatLon;
  /** Also offers "Choose on the map", which opens the picker with this title. */
  pickerTitle?: string;
}

/** Returns a function that lets the user place a pin on a map. */
export function useLocationPicker(): (options: LocationPickerOptions) => Promise<NamedLocation | null> {
  const navigation = useNavigation();
  return (options) =>
    locationResults.requestResult((requestId) => navigation.navigate('LocationPicker', { ...options, requestId }));
}

/** Returns a function that lets the user search for a location by name. */
export function useLocationSearch(): (options: LocationSearchOptions) => Promise<NamedLocation | null> {
  const navigation = useNavigation();
  return (options) =>
    locationResults.requestResult((requestId) => navigation.navigate('LocationSearch', { ...options, requestId }));
}
