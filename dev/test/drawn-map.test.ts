import {expect, test} from 'vitest';
import {fitted, project, zoomed} from '../preview/standIns/map/projection.ts';
import {shifted, START_LINE} from '../simulator/oval.ts';

const size = {width: 400, height: 700};
const box = {southWest: START_LINE, northEast: shifted(START_LINE, 500, 1000)};

const pixelOf = (place, {x, y, pxPerM}) => [
  Math.round((project(place).x - x) * pxPerM + size.width / 2),
  Math.round((project(place).y - y) * pxPerM + size.height / 2),
];

test('the camera’s box fills what the bottom inset leaves, with north up', () => {
  const viewpoint = fitted(box, size, {bottom: 300});

  expect(pixelOf(box.northEast, viewpoint)).toEqual([284, 32]);
  expect(pixelOf(box.southWest, viewpoint)).toEqual([116, 368]);
});

test('zooming keeps the place under the pointer still', () => {
  const viewpoint = zoomed(fitted(box, size, {bottom: 300}), 2, {
    x: 0,
    y: 32 - 350,
  });

  expect(pixelOf(box.northEast, viewpoint)[1]).toBe(32);
  expect(pixelOf(box.southWest, viewpoint)[1]).toBe(32 + 2 * 336);
});
