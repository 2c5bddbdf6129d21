import { formatDate } from '@inventory/core';
import { listDateLabels } from './axisLabels';
import { plotPoints } from './chartGeometry';

function listLabelTexts(dates, markerIndex) {
  const points = plotPoints(
    dates.map((date) => ({ date, valueMinor: 100 })),
    { left: 0, right: 320, top: 0, bottom: 100 },
  );
  const labels = listDateLabels(points, points[markerIndex], (date, style) =>
    formatDate(date, 'en-US', style),
  );
  return labels.map(({ text }) => text);
}

test('labels every second month of a year that ends at the marker', () => {
  expect(listLabelTexts(['2026-01-08', '2027-01-08'], 1)).toEqual([
    'Mar',
    'May',
    'Jul',
    'Sep',
    'Nov',
  ]);
});

test('omits the first label when the marker would overlap it', () => {
  const dates = ['2026-12-20', '2027-01-08', '2028-12-20'];

  expect(listLabelTexts(dates, 1)).toEqual(['Dec 2027', 'Dec 2028']);
});
