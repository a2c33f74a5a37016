import { buildGenerationInput, createRouteRequest, distanceRanges } from './routeRequest';

const ordino = { name: 'Ordino', lat: 42.55, lon: 1.53 };

it('keeps both ends of the range in miles within 20 to 400 km', () => {
  const [actualMinKm, actualMaxKm] = [distanceRanges.mi.min, distanceRanges.mi.max].map(
    (targetDistance) =>
      buildGenerationInput({ ...createRouteRequest('mi', ordino), targetDistance }, null, 'mi')?.targetDistanceKm,
  );

  expect(actualMinKm).toBeCloseTo(24.14);
  expect(actualMaxKm).toBe(400);
});

it('prefers a chosen start to the user position', () => {
  const actual = buildGenerationInput(createRouteRequest('km', ordino), [10, 20], 'km');

  expect(actual?.start).toEqual({ lat: 42.55, lon: 1.53 });
});

it('builds no input without a start', () => {
  expect(buildGenerationInput(createRouteRequest('km'), null, 'km')).toBeNull();
});

it('builds no point-to-point input without a destination', () => {
  expect(buildGenerationInput({ ...createRouteRequest('km', ordino), mode: 'p2p' }, null, 'km')).toBeNull();
});
