import type {Device} from './Device';

export const RING = [
  [37.9992, -78.9406],
  [37.9992, -78.9342],
  [37.9948, -78.9342],
  [37.9948, -78.9406],
];
export const SELF_INTERSECTING_RING = [RING[0], RING[1], RING[3], RING[2]];

export function buildWaypoint(name: string, icon: string, index: number) {
  const lat = 37.9952 + 0.0006 * Math.floor(index / 8);
  const lng = -78.9402 + 0.0008 * (index % 8);
  return `<wpt lat="${lat}" lon="${lng}"><name>${name}</name><extensions><onx:icon>${icon}</onx:icon></extensions></wpt>`;
}

export function buildRoute(
  name: string,
  type: 'Area' | 'Line',
  positions: number[][],
) {
  const points = positions.map(
    ([lat, lng]) => `<rtept lat="${lat}" lon="${lng}"/>`,
  );
  return `<rte><name>${name}</name><type>${type}</type>${points.join('')}</rte>`;
}

export function buildGpx(elements: string[]) {
  return Buffer.from(
    `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1" xmlns:onx="http://www.onxmaps.com">${elements.join('')}</gpx>`,
  );
}

/** An onX export with 48 stands, a trail camera and one area. */
export function buildFarmGpx(ring: number[][]) {
  return buildGpx([
    buildWaypoint('Creek', 'Trail Camera', 48),
    ...Array.from({length: 48}, (_, index) =>
      buildWaypoint(`Ridge ${index + 1}`, 'Tree Stand', index),
    ),
    buildRoute('Home Farm', 'Area', ring),
  ]);
}

export async function chooseImportFile(
  device: Device,
  buffer: Buffer,
  name = 'FARM.GPX',
) {
  const fileChooser = device.page.waitForEvent('filechooser');
  await device.getButton(/^Choose (a|another) file$/).click();
  await (await fileChooser).setFiles({name, mimeType: 'text/xml', buffer});
}
