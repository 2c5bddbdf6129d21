import { limitImageSize } from './imageSize';

test('limits the height of a portrait image', () => {
  expect(limitImageSize({ width: 3024, height: 4032 }, 2000)).toEqual({
    width: 1500,
    height: 2000,
  });
});

test('limits the width of a landscape image', () => {
  expect(limitImageSize({ width: 4032, height: 3024 }, 2000)).toEqual({
    width: 2000,
    height: 1500,
  });
});

test('does not enlarge a small image', () => {
  expect(limitImageSize({ width: 640, height: 480 }, 2000)).toEqual({ width: 640, height: 480 });
});

test('keeps the shorter edge at 1 pixel or more', () => {
  expect(limitImageSize({ width: 1, height: 9000 }, 2000)).toEqual({ width: 1, height: 2000 });
});
