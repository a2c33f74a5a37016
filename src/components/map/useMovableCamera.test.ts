import { act, renderHook } from '@testing-library/react-native';
import type { MapCamera, MapViewport } from './mapTypes';
import { useMovableCamera } from './useMovableCamera';

const target: MapCamera = { center: [42, 1], zoom: 11 };
const movedViewport: MapViewport = { center: [43, 2], zoom: 9, bounds: [1, 42, 3, 44] };

function renderMovedCamera() {
  const hook = renderHook(
    (props: { target: MapCamera; bottomInset: number }) =>
      useMovableCamera(props.target, props.bottomInset).cameraProps,
    {
      initialProps: { target, bottomInset: 200 },
    },
  );
  act(() => {
    hook.result.current.onGesture?.();
    hook.result.current.onViewportChange?.(movedViewport);
  });
  return hook;
}

it('keeps the moved view when the sheet changes height', () => {
  const { result, rerender } = renderMovedCamera();

  rerender({ target, bottomInset: 60 });

  expect(result.current.camera).toEqual({ center: [43, 2], zoom: 9 });
});

it('leaves the moved view for a new target', () => {
  const { result, rerender } = renderMovedCamera();
  const expected = { ...target, revision: 1 };

  rerender({ target: expected, bottomInset: 200 });
  rerender({ target: expected, bottomInset: 60 });

  expect(result.current.camera).toEqual(expected);
});
