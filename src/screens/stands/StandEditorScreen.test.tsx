import {screen, userEvent} from '@testing-library/react-native';
import {expectOperations} from '../../../test/assertions';
import {buildStand, STAND_ID} from '../../../test/builders';
import {
  emitMapEvents,
  readMapState,
  renderPropertyScreen,
} from '../../../test/mapActions';
import {
  createSignedInDevice,
  renderApp,
  type TestDevice,
} from '../../../test/renderApp';
import {
  fillField,
  openScreen,
  pressButton,
  pressRadio,
} from '../../../test/userActions';

const INSIDE_POSITION = {lat: 37.997, lng: -78.937};

async function renderEditor(standId?: string) {
  const device = await createSignedInDevice();
  await renderPropertyScreen(device, 'StandEditor', {standId});
  return device;
}

async function placePin(device: TestDevice, position = INSIDE_POSITION) {
  await emitMapEvents(device, {type: 'mapPress', position});
  await pressButton('Use this spot');
}

async function expectSavedPayload({api}: TestDevice, payload: object) {
  await expectOperations(api, [{type: 'stand.save', payload}]);
}

test('saves a new stand with its position, type, winds and notes', async () => {
  const device = await renderEditor();
  await placePin(device);
  await fillField('Name', ' Beaver\tPond ');
  await pressRadio('Ground blind');
  await userEvent.press(screen.getByRole('checkbox', {name: 'northwest'}));
  await userEvent.press(screen.getByRole('checkbox', {name: 'north'}));
  await fillField('Notes', 'Second gate');

  await pressButton('Save stand');

  await expectSavedPayload(device, {
    ...INSIDE_POSITION,
    name: 'Beaver Pond',
    type: 'ground_blind',
    preferredWindSectors: ['N', 'NW'],
    notes: 'Second gate',
  });
});

test('a stand outside the boundary gets a warning and is still saved', async () => {
  const device = await renderEditor();
  await placePin(device, {lat: 38.1, lng: -78.937});
  await fillField('Name', 'Far Field');
  expect(screen.getByText(/outside the boundary/)).toBeOnTheScreen();

  await pressButton('Save stand');

  await expectSavedPayload(device, {lat: 38.1});
});

test('a stand saved without signal appears as a pending pin', async () => {
  const device = await renderEditor();
  device.api.isUnavailable = true;
  await placePin(device);
  await fillField('Name', 'Beaver Pond');

  await pressButton('Save stand');

  await screen.findByText(/Beaver Pond is saved/);
  expect((await readMapState(device)).pins).toContainEqual(
    expect.objectContaining({label: 'Beaver Pond', isPending: true}),
  );
});

test('a save that cannot be stored keeps the form', async () => {
  const {adapters} = await renderEditor(STAND_ID);
  await fillField('Name', 'Tall Pine');
  adapters.storage.isFull = true;

  await pressButton('Save stand');

  expect(await screen.findByText(/storage is full/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tall Pine');
});

test.each([
  ['  ', 'Give the stand a name.'],
  ['x'.repeat(61), 'Use 60 characters or fewer.'],
])('refuses name=%p', async (name, expectedMessage) => {
  const {api} = await renderEditor(STAND_ID);
  await fillField('Name', name);

  await pressButton('Save stand');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.appliedOperations).toEqual([]);
});

test('GPS places the pin and states its accuracy', async () => {
  const {adapters} = await renderEditor();
  adapters.location.position = INSIDE_POSITION;
  adapters.location.accuracyMeters = 18;

  await pressButton('Use GPS');

  expect(await screen.findByText('37.997000, -78.937000')).toBeOnTheScreen();
  expect(screen.getByText(/good to about 20 yd/)).toBeOnTheScreen();
});

test('a denied location permission offers the system settings', async () => {
  const {adapters} = await renderEditor();
  adapters.location.isPermissionGranted = false;

  await pressButton('Use GPS');
  await pressButton('Open Settings');

  expect(adapters.openSystemSettings).toHaveBeenCalled();
});

test('typed degrees and minutes place the pin', async () => {
  await renderEditor();
  await pressButton('Type coordinates');
  await fillField('Latitude and longitude', "37°30'N 78°45'W");

  await pressButton('Go there');

  expect(await screen.findByText('37.500000, -78.750000')).toBeOnTheScreen();
});

test.each([
  ['Use this spot', INSIDE_POSITION],
  ['Back', {lat: 37.9982, lng: -78.9388}],
])(
  'after a drag, "%s" saves position=%p',
  async (buttonName, expectedPosition) => {
    const device = await renderEditor(STAND_ID);
    await pressButton('Move pin');
    await emitMapEvents(device, {type: 'pinDrag', position: INSIDE_POSITION});

    await pressButton(buttonName);
    await pressButton('Save stand');

    await expectSavedPayload(device, {id: STAND_ID, ...expectedPosition});
  },
);

test('asks before discarding an edit', async () => {
  await renderEditor(STAND_ID);
  await fillField('Notes', 'Second gate');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Second gate');
});

describe('with 1,000 stands', () => {
  beforeEach(async () => {
    const stands = Array.from({length: 1000}, (_, index) =>
      buildStand({id: `stand-${index}`}),
    );
    await renderPropertyScreen(
      await createSignedInDevice({stands}),
      'StandEditor',
    );
  });

  test('names the limit', () => {
    expect(screen.getByText(/up to 1,000 stands/)).toBeOnTheScreen();
  });

  test('leads to the stand list', async () => {
    await pressButton('See all stands');

    expect(await screen.findByLabelText('Search stands')).toBeOnTheScreen();
  });
});

test('is closed to a user who is no longer an admin', async () => {
  renderApp(await createSignedInDevice({role: 'member'}));

  await openScreen('StandEditor', {standId: STAND_ID});

  expect(
    await screen.findByText("You're no longer an admin"),
  ).toBeOnTheScreen();
});
