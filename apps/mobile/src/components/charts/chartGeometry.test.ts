import { findNearestIndex, findSliceIndex, plotPoints } from './chartGeometry';

const area = { left: 0, right: 100, top: 0, bottom: 50 };

test('spaces points by date, not by index', () => {
  const dates = ['2026-01-01', '2026-01-02', '2026-01-11'];
  const points = dates.map((date) => ({ date, valueMinor: 100 }));

  expect(plotPoints(points, area).map(({ x }) => x)).toEqual([0, 10, 100]);
});

test('plots the highest value at the top and the lowest at the bottom', () => {
  const points = [
    { date: '2026-01-01', valueMinor: 900 },
    { date: '2026-02-01', valueMinor: 300 },
  ];

  expect(plotPoints(points, area).map(({ y }) => y)).toEqual([0, 50]);
});

test('plots a single point at the right edge and half height', () => {
  const [point] = plotPoints([{ date: '2026-01-01', valueMinor: 900 }], area);

  expect(point).toMatchObject({ x: 100, y: 25 });
});

test('finds the last point for a touch beyond the right edge', () => {
  expect(findNearestIndex([{ x: 0 }, { x: 50 }, { x: 100 }], 140)).toBe(2);
});

test.each([
  { direction: 'upper right', offset: { x: 10, y: -10 }, expectedIndex: 0 },
  { direction: 'bottom', offset: { x: 0, y: 10 }, expectedIndex: 1 },
  { direction: 'upper left', offset: { x: -10, y: -10 }, expectedIndex: 2 },
])('finds slice $expectedIndex at the $direction', ({ offset, expectedIndex }) => {
  expect(findSliceIndex([25, 50, 25], offset)).toBe(expectedIndex);
});

test('finds no slice when every value is 0', () => {
  expect(findSliceIndex([0, 0], { x: 10, y: 0 })).toBeNull();
});
