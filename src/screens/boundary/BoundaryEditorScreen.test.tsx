import {screen} from '@testing-library/react-native';
import {CLUB_ID, NOW} from '../../../test/builders';
import {
  emitMapEvents,
  readMapState,
  renderPropertyScreen,
} from '../../../test/mapActions';
import {createSignedInDevice} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import type {Coordinates} from '../../domain/records';

// A square whose side is 1,112 m.
const SQUARE = [
  {lat: 0, lng: 0},
  {lat: 0, lng: 0.01},
  {lat: 0.01, lng: 0.01},
  {lat: 0.01, lng: 0},
];
const CROSSED_RING = [SQUARE[0], SQUARE[2], SQUARE[1], SQUARE[3]];

async function renderEditor(ring?: Coordinates[]) {
  const device = await createSignedInDevice({boundary: null});
  await renderPropertyScreen(device, 'BoundaryEditor', {ring});
  return device;
}

test('saves the tapped corners', async () => {
  const device = await renderEditor();
  const requests: unknown[] = [];
  device.api.routes[`PUT /clubs/${CLUB_ID}/boundary`] = ({data}) => {
    requests.push(JSON.parse(data));
    return {ring: SQUARE, updatedAt: NOW};
  };
  await emitMapEvents(
    device,
    ...SQUARE.map(position => ({type: 'mapPress' as const, position})),
  );
  await pressButton('Close the boundary');

  await pressButton('Save boundary');

  expect(await screen.findByText('Boundary saved')).toBeOnTheScreen();
  expect(requests).toEqual([{ring: SQUARE}]);
});

test('shows the acreage of a closed ring', async () => {
  await renderEditor(SQUARE);

  expect(screen.getByText('306 acres')).toBeOnTheScreen();
});

test('marks the crossing of an imported ring and does not offer to save it', async () => {
  const device = await renderEditor(CROSSED_RING);

  const {editableRing} = await readMapState(device);

  expect(editableRing?.crossing).toEqual({lat: 0.005, lng: 0.005});
  expect(screen.getByText(/crosses itself/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Save boundary'})).toBeNull();
});

test('adds a corner at the GPS position', async () => {
  const device = await renderEditor();
  device.adapters.location.position = SQUARE[2];

  await pressButton('Use GPS');
  await pressButton('Add a corner at the blue dot');

  expect((await readMapState(device)).editableRing?.vertices).toEqual([
    SQUARE[2],
  ]);
});

test.each([
  ['Remove corner', 3],
  ['Keep it', 4],
])(
  '"%s" on a selected corner leaves %i corners to save',
  async (buttonName, expectedCount) => {
    const device = await renderEditor(SQUARE);
    await emitMapEvents(device, {
      type: 'ringEdit',
      edit: {type: 'pressVertex', index: 1},
    });

    await pressButton(buttonName);

    const {editableRing} = await readMapState(device);
    expect(editableRing?.vertices).toHaveLength(expectedCount);
    expect(screen.getByRole('button', {name: 'Save boundary'})).toBeEnabled();
  },
);

test('a failed save keeps the ring', async () => {
  const {api} = await renderEditor(SQUARE);
  api.isUnavailable = true;

  await pressButton('Save boundary');

  expect(await screen.findByText(/server is having trouble/)).toBeOnTheScreen();
  expect(screen.getByText('306 acres')).toBeOnTheScreen();
});

test("a club with no boundary and no stand opens on the user's position", async () => {
  const device = await createSignedInDevice({boundary: null, stands: []});
  device.adapters.location.position = SQUARE[2];

  await renderPropertyScreen(device, 'BoundaryEditor');

  expect((await readMapState(device)).userPosition).toEqual(SQUARE[2]);
});
