import type {Device} from './Device';

/** Fractions of the map's width and height, so that a point suits every screen size. */
type MapPoint = [x: number, y: number];

export const CORNER_POINTS: MapPoint[] = [
  [0.15, 0.2],
  [0.85, 0.2],
  [0.85, 0.55],
  [0.15, 0.55],
];

export async function pressMap(device: Device, ...points: MapPoint[]) {
  const {width, height} = device.page.viewportSize()!;
  for (const [x, y] of points) {
    await device
      .getMap()
      .locator('.map')
      .click({position: {x: x * width, y: y * height}});
  }
}

export function getVertexHandle(device: Device, vertexNumber: number) {
  return device
    .getMap()
    .getByRole('button', {name: `Corner ${vertexNumber}`, exact: true});
}

export function getCrossingMarker(device: Device) {
  return device.getMap().getByRole('img', {name: 'The lines cross here'});
}
