import type { StyleSpecification } from 'maplibre-gl';
import { themes, type ColorScheme } from '@/theme';

export async function loadBasemapStyle(_apiBaseUrl: string, scheme: ColorScheme): Promise<StyleSpecification> {
  return {
    version: 8,
    sources: {},
    layers: [{ id: 'land', type: 'background', paint: { 'background-color': themes[scheme].colors.mapLand } }],
  };
}
