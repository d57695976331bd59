import {screen, userEvent} from '@testing-library/react-native';
import {expectOperations} from '../../../test/assertions';
import {buildStand, CLUB_ID} from '../../../test/builders';
import {
  buildArea,
  buildPreview,
  buildWaypoint,
} from '../../../test/importBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openScreen, pressButton, pressRadio} from '../../../test/userActions';
import type {ImportPreview} from '../../domain/imports';
import type {ClubRecords} from '../../domain/records';
import {ApiError} from '../../services/errors';

const PREVIEW_ROUTE = `POST /clubs/${CLUB_ID}/imports/preview`;
const BOUNDARY_ROUTE = `PUT /clubs/${CLUB_ID}/boundary`;

function buildDocument(byteCount = 1000) {
  const name = 'farm.gpx';
  return {
    name,
    byteCount,
    uploadPart: {uri: 'file:///farm.gpx', name, type: 'text/xml'},
  };
}

async function renderImport(
  preview: Partial<ImportPreview> = {},
  records: Partial<ClubRecords> = {},
) {
  const device = await createSignedInDevice(records);
  const handlePreview = jest.fn().mockResolvedValue(buildPreview(preview));
  const handleBoundary = jest.fn().mockResolvedValue({});
  device.api.routes[PREVIEW_ROUTE] = handlePreview;
  device.api.routes[BOUNDARY_ROUTE] = handleBoundary;
  device.adapters.documentPicker.result = buildDocument();
  renderApp(device);
  await openScreen('Import');
  return {...device, handlePreview, handleBoundary};
}

test('only likely stands that are not on the map are added', async () => {
  const {api} = await renderImport({
    waypoints: [
      buildWaypoint({notes: '16 ft'}),
      buildWaypoint({name: 'Gate', isLikelyStand: false}),
      buildWaypoint({name: 'Ridge', lat: 37.9982, lng: -78.9388}),
    ],
  });
  await pressButton('Choose a file');
  await screen.findByRole('checkbox', {
    name: 'Ridge, Already on your map as Pine Ridge',
    checked: false,
  });

  await pressButton('Add 1 stand');

  await expectOperations(api, [
    {
      type: 'stand.save',
      payload: {name: 'Beaver Pond', type: 'tripod', notes: '16 ft'},
    },
  ]);
});

test('a waypoint is added with the type that the admin chose', async () => {
  const {api} = await renderImport({
    waypoints: [buildWaypoint({isLikelyStand: false})],
  });
  await pressButton('Choose a file');

  await userEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Change the type of Beaver Pond');
  await pressButton('Ground blind');
  await pressButton('Add 1 stand');

  await expectOperations(api, [{payload: {type: 'ground_blind'}}]);
});

test('an existing boundary is kept unless an area is picked', async () => {
  await renderImport({areas: [buildArea()]});
  await pressButton('Choose a file');
  await pressRadio('Boundary');
  expect(
    screen.getByRole('radio', {name: 'Keep the current boundary'}),
  ).toBeChecked();

  await pressRadio(/Home Farm/);

  expect(
    screen.getByText("This replaces the club's current boundary."),
  ).toBeOnTheScreen();
  expect(screen.getByRole('radio', {name: /241 acres/})).toBeChecked();
});

test('retrying a failed boundary does not add the stands again', async () => {
  const {api, handleBoundary} = await renderImport(
    {areas: [buildArea()]},
    {boundary: null},
  );
  handleBoundary.mockRejectedValueOnce(new Error('Network Error'));
  await pressButton('Choose a file');
  await pressButton('Check all new waypoints');
  await pressButton('Add 1 stand and boundary');
  await screen.findByText("The boundary wasn't saved");

  await pressButton('Save boundary');

  await screen.findByRole('tab', {name: 'Map'});
  expect(handleBoundary).toHaveBeenCalledTimes(2);
  expect(api.appliedOperations).toHaveLength(1);
});

test('a file with only lines counts and names them', async () => {
  await renderImport({
    waypoints: [],
    omissions: [
      {kind: 'line', name: 'Walk in'},
      {kind: 'line', name: null},
    ],
  });

  await pressButton('Choose a file');

  expect(await screen.findByText('Nothing to import')).toBeOnTheScreen();
  expect(screen.getByText('2 lines and tracks')).toBeOnTheScreen();
  expect(screen.getByText(/Walk in/)).toBeOnTheScreen();
});

test('a selection over the stand limit cannot be added', async () => {
  const stands = Array.from({length: 1000}, (_, index) =>
    buildStand({id: `stand-${index}`, archived: true}),
  );
  await renderImport({}, {stands});

  await pressButton('Choose a file');

  expect(
    await screen.findByRole('button', {name: 'Add 1 stand'}),
  ).toBeDisabled();
  expect(screen.getByText(/up to 1,000 stands. Uncheck 1 /)).toBeOnTheScreen();
});

test('a rejected file shows its cause', async () => {
  const {handlePreview} = await renderImport();
  handlePreview.mockRejectedValue(new ApiError(422, 'import_truncated', ''));

  await pressButton('Choose a file');

  expect(await screen.findByText(/The file is cut off/)).toBeOnTheScreen();
});

test('an oversized file is refused without an upload', async () => {
  const {adapters, handlePreview} = await renderImport();
  adapters.documentPicker.result = buildDocument(10 * 1024 * 1024 + 1);

  await pressButton('Choose a file');

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(handlePreview).not.toHaveBeenCalled();
});

test('a failed upload is retried with the same file', async () => {
  const {adapters, handlePreview} = await renderImport();
  handlePreview.mockRejectedValueOnce(new Error('Network Error'));
  await pressButton('Choose a file');
  await screen.findByText("Couldn't read farm.gpx");
  adapters.documentPicker.result = null;

  await pressButton('Try again');

  expect(await screen.findByRole('checkbox')).toBeChecked();
});

test('cancelling the picker keeps the edited checklist', async () => {
  const {adapters} = await renderImport();
  await pressButton('Choose a file');
  await pressButton('Uncheck all waypoints');
  adapters.documentPicker.result = null;

  await pressButton('Choose another file');

  expect(await screen.findByRole('checkbox')).not.toBeChecked();
});
