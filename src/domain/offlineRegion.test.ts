import { cropViewBounds, estimateRegionSizeMB, findCoveringRegion, type OfflineRegion } from './offlineRegion';

const region: OfflineRegion = {
  id: '1',
  name: 'Andorra',
  bbox: [1.4, 42.4, 1.8, 42.7],
  sizeMB: 50,
  progressFraction: 1,
  state: 'ready',
};

it('estimates one pack for an area inside one zoom 11 tile', () => {
  expect(estimateRegionSizeMB([0.01, 0.01, 0.1, 0.1])).toBe(23);
});

it('estimates four packs for an area across a tile corner', () => {
  expect(estimateRegionSizeMB([-0.01, -0.01, 0.01, 0.01])).toBe(32);
});

it('crops a view in Mercator proportions', () => {
  const [, south] = cropViewBounds([0, 0, 10, 60], { left: 0, top: 0, right: 1, bottom: 0.5 });

  expect(south).toBeCloseTo(35.26, 2);
});

it('does not count a region that covers only part of a route', () => {
  expect(
    findCoveringRegion(
      [region],
      [
        [42.5, 1.5],
        [42.5, 1.9],
      ],
    ),
  ).toBeUndefined();
});
