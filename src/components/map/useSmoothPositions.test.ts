import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import type { LatLon } from '@/domain/geometry';
import { useSmoothPositions } from './useSmoothPositions';

const DURATION_MS = 3000;

function buildCars(lat: number) {
  return [{ id: 'car', position: [lat, 1.5] as LatLon }];
}

/** Moves a car from latitude 42.5 to 42.501, and returns its latitude after half of DURATION_MS. */
function measureHalfwayLat() {
  const { result, rerender } = renderHook(
    (cars: ReturnType<typeof buildCars>) => useSmoothPositions(cars, DURATION_MS, true),
    { initialProps: buildCars(42.5) },
  );
  rerender(buildCars(42.501));
  act(() => jest.advanceTimersByTime(DURATION_MS / 2));
  return result.current[0].position[0];
}

beforeEach(() => jest.useFakeTimers());

it('moves a car gradually to its new position', () => {
  focusManager.setFocused(true);

  expect(measureHalfwayLat()).toBeCloseTo(42.5005, 4);
});

it('does not animate while the app is in the background', () => {
  focusManager.setFocused(false);

  expect(measureHalfwayLat()).toBe(42.501);
});
