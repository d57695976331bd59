import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildStand, TODAY} from '../../../test/builders';
import {
  fillField,
  renderEditor,
  renderFeed,
  restartOnFeed,
  submitLog,
} from '../../../test/logActions';
import {buildWeather} from '../../../test/logBuilders';
import {pressButton} from '../../../test/userActions';

async function pickTime(fieldName: RegExp, time: string) {
  await pressButton(fieldName);
  await act(async () =>
    fireEvent.changeText(screen.getByTestId('date-time-picker'), time),
  );
}

test('chips and steppers record sightings, saved with the fetched weather', async () => {
  const device = await renderEditor();

  await pressButton('+ Doe');
  await pressButton('Doe, one more');
  await pressButton('+ Hog');
  await pressButton('Hog, one fewer');

  expect(await submitLog(device)).toMatchObject({
    date: TODAY,
    slot: 'am',
    startTime: '06:00',
    endTime: '07:00',
    sightings: [{species: 'Whitetail', sex: 'female', count: 2}],
    weather: {tempC: 3.3},
  });
});

test('a sighting of another species is typed and trimmed', async () => {
  const device = await renderEditor();

  await pressButton('Add other');
  await fillField('Species', '  Nilgai ');
  await fillField('How many', '12');
  await fillField('Note', 'By the tank');
  await pickTime(/^Time/, '06:40');
  await pressButton('Done');

  expect((await submitLog(device)).sightings).toMatchObject([
    {species: 'Nilgai', count: 12, time: '06:40', note: 'By the tank'},
  ]);
});

test('a harvest reads back in pounds, is stored in kilograms and adds no sighting', async () => {
  const device = await renderEditor();

  await pressButton('Add harvest');
  await pressButton('Turkey');
  await fillField('Weight (lb)', '21,5');
  await pressButton('Done');

  expect(await screen.findByText('21.5 lb')).toBeOnTheScreen();
  expect(await submitLog(device)).toMatchObject({
    sightings: [],
    harvests: [{points: null, weightKg: expect.closeTo(9.752)}],
  });
});

test('a log without a stand is not saved', async () => {
  const {api} = await renderFeed();
  await pressButton('Log hunt');

  await pressButton('Save log');

  expect(
    await screen.findAllByText('Choose the stand you hunted.'),
  ).not.toHaveLength(0);
  expect(api.appliedOperations).toEqual([]);
});

test('a start in the future is refused', async () => {
  await renderEditor();
  await pressButton('Change');

  await pickTime(/^Start/, '07:01');

  expect(
    await screen.findByText("A hunt can't start in the future."),
  ).toBeOnTheScreen();
});

test('a draft survives a force-quit and is resumed from the feed', async () => {
  const device = await renderEditor();
  await pressButton('+ Buck');
  await fillField('Notes', 'Fresh scrape');

  await restartOnFeed(device);
  await pressButton(/Draft/);

  expect(await submitLog(device)).toMatchObject({
    notes: 'Fresh scrape',
    sightings: [{sex: 'male'}],
  });
  expect(screen.queryByText('Draft')).toBeNull();
});

test('a discarded draft leaves the feed', async () => {
  await renderEditor();
  await pressButton('+ Buck');

  await pressButton('Discard draft');
  await pressButton('Discard');

  await screen.findByText('No hunts logged yet');
  expect(screen.queryByText('Draft')).toBeNull();
});

test('leaving asks first when the draft could not be stored', async () => {
  const {adapters} = await renderEditor();
  adapters.storage.isFull = true;
  await pressButton('+ Buck');
  await screen.findByText(/^Not saved/);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a refresh keeps an edited value and marks approximate weather', async () => {
  const device = await renderEditor();
  await pressButton('Edit weather');
  await fillField('Temp (°F)', '50');
  await pressButton('Done');
  device.api.routes['GET /weather'] = () =>
    buildWeather({tempC: 0, symbol: 'fog', approximate: true});

  await pressButton('Refresh weather');

  expect(await screen.findByText('50°F · Fog')).toBeOnTheScreen();
  expect(screen.getByText(/^Approximate/)).toBeOnTheScreen();
  expect((await submitLog(device)).weather).toMatchObject({
    tempC: 10,
    editedFields: ['tempC'],
  });
});

test('a weather request that never responds does not delay a save', async () => {
  const device = await renderFeed({stands: [buildStand()]});
  device.api.routes['GET /weather'] = () => new Promise(() => {});
  await pressButton('Log hunt');

  expect((await submitLog(device)).weather).toBeNull();
});

test('a rejected save is reported and reopens as a draft', async () => {
  const device = await renderEditor();
  await fillField('Notes', 'Fresh scrape');
  device.api.rejectionCode = 'stale_update';
  await pressButton('Save log');
  await screen.findByText('Someone saved a newer version first.');

  await pressButton('Open the draft');

  await screen.findByText(/Partly cloudy/);
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Fresh scrape');
});
