import '@rnmapbox/maps/setup-jest';
import { MapView } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { ThemeContext, themes } from '@/theme';
import { MapboxRenderer } from './MapboxRenderer';
import type { MapRendererProps } from './mapRenderer';

// The library's mock lacks two event types that its native modules export.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'camerachanged',
  MapLoadingError: 'maploadingerror',
});

function renderMap(theme = themes.light) {
  const props: MapRendererProps = {
    camera: {
      target: { bounds: [1.4, 42.4, 1.8, 42.7] },
      bearingDeg: 0,
      padding: { top: 0, right: 0, bottom: 0, left: 0 },
      animationMs: 0,
      isLinear: false,
    },
    sources: [],
    markers: [],
    images: {},
    bottomInset: 200,
    isInteractive: true,
    onPress: jest.fn(),
    onLongPress: jest.fn(),
    onGesture: jest.fn(),
    onIdle: jest.fn(),
    onLoadError: jest.fn(),
  };
  render(
    <ThemeContext value={theme}>
      <MapboxRenderer {...props} />
    </ThemeContext>,
  );
  // MapView mounts its children after its first layout.
  if (screen.toJSON()) fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  return props;
}

function getMapProps() {
  return screen.UNSAFE_getByType(MapView).props;
}

beforeEach(() => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

it.each([
  ['light', 'outdoors'],
  ['dark', 'dark'],
] as const)('uses for the %s theme the %s style', (scheme, expected) => {
  renderMap(themes[scheme]);

  expect(getMapProps().styleURL).toContain(expected);
});

it('keeps the logo and attribution above a sheet', () => {
  const { bottomInset } = renderMap();

  expect(Math.min(getMapProps().logoPosition.bottom, getMapProps().attributionPosition.bottom)).toBeGreaterThan(
    bottomInset,
  );
});

it('opens on the requested bounds', () => {
  renderMap();

  const camera = screen.UNSAFE_root.find((element) => element.props.defaultSettings !== undefined);
  expect(camera.props.defaultSettings.bounds).toEqual({ sw: [1.4, 42.4], ne: [1.8, 42.7] });
});

describe('after a render with a new onPress', () => {
  function rerenderMap() {
    const props = { ...renderMap(), onPress: jest.fn() };
    const initialHandler = getMapProps().onPress;
    screen.rerender(
      <ThemeContext value={themes.light}>
        <MapboxRenderer {...props} />
      </ThemeContext>,
    );
    return { initialHandler, onPress: props.onPress };
  }

  it('gives MapView the same handler', () => {
    const { initialHandler } = rerenderMap();

    expect(getMapProps().onPress).toBe(initialHandler);
  });

  it('reports a press to the new onPress', () => {
    const { onPress } = rerenderMap();

    getMapProps().onPress({ geometry: { coordinates: [1.5, 42.5] } });

    expect(onPress).toHaveBeenCalledWith([1.5, 42.5]);
  });
});

it('reports a style that fails to load', () => {
  const { onLoadError } = renderMap();

  getMapProps().onMapLoadingError();

  expect(onLoadError).toHaveBeenCalled();
});

it('ignores tile errors after the style has loaded', () => {
  renderMap();

  act(() => getMapProps().onDidFinishLoadingStyle());

  expect(getMapProps().onMapLoadingError).toBeUndefined();
});

it('reports a missing token without creating a map', () => {
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = '';

  const { onLoadError } = renderMap();

  expect(onLoadError).toHaveBeenCalled();
  expect(screen.toJSON()).toBeNull();
});
