import {act, fireEvent, screen} from '@testing-library/react-native';
import {OTHER_STAND_ID, TODAY} from '../../../test/builders';
import {
  renderEditor,
  renderFeed,
  restartOnFeed,
  submitLog,
} from '../../../test/logActions';
import {fillField, pressButton, pressRadio} from '../../../test/userActions';

async function pickValue(fieldName: RegExp, value: string) {
  await pressButton(fieldName);
  await act(async () =>
    fireEvent.changeText(screen.getByTestId('date-time-picker'), value),
  );
}

test('a hunt without a booking needs only its stand chip', async () => {
  const device = await renderFeed();
  await pressButton('Log hunt');

  await pressButton('Oak Flat');

  expect(await submitLog(device)).toMatchObject({
    standId: OTHER_STAND_ID,
    date: TODAY,
    slot: 'am',
    startTime: '06:00',
    endTime: '07:00',
  });
});

test('chips and steppers record sightings', async () => {
  const device = await renderEditor();

  await pressButton('+ Doe');
  await pressButton('Doe, one more');
  await pressButton('+ Hog');
  await pressButton('Hog, one fewer');

  expect((await submitLog(device)).sightings).toMatchObject([
    {species: 'Whitetail', sex: 'female', count: 2},
  ]);
});

test('a sighting of another species is typed and trimmed', async () => {
  const device = await renderEditor();

  await pressButton('Add other');
  await fillField('Species', '  Nilgai ');
  await fillField('How many', '12');
  await fillField('Note', 'By the tank');
  await pickValue(/^Time/, '06:40');
  await pressButton('Done');

  expect((await submitLog(device)).sightings).toMatchObject([
    {species: 'Nilgai', count: 12, time: '06:40', note: 'By the tank'},
  ]);
});

test("a harvest starts with the club's usual species", async () => {
  const device = await renderEditor();

  await pressButton('Add harvest');
  await pressRadio('Doe');
  await fillField('Weight (lb)', '110,5');
  await pressButton('Done');

  expect((await submitLog(device)).harvests).toMatchObject([
    {species: 'Whitetail', sex: 'female', weightKg: expect.closeTo(50.122)},
  ]);
});

test('a hunt on an earlier date can end on the next day', async () => {
  const device = await renderEditor();
  await pressButton('Change');

  await pickValue(/^Date/, '2026-11-10');
  await pickValue(/^Start/, '21:00');
  await pickValue(/^End/, '01:30');

  expect(await submitLog(device)).toMatchObject({
    date: '2026-11-10',
    slot: 'pm',
    startTime: '21:00',
    endTime: '01:30',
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

  await pickValue(/^Start/, '07:01');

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
