import {screen} from '@testing-library/react-native';
import {
  buildHarvest,
  buildHuntLog,
  buildSighting,
  OTHER_STAND_ID,
  OTHER_USER_ID,
} from '../../../test/builders';
import {renderFeed, submitLog} from '../../../test/logActions';
import {buildWeather} from '../../../test/logBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {Changes} from '../../services/sync';

const OWN_LOG = buildHuntLog({
  sightings: [buildSighting({sex: 'male'}), buildSighting({count: 4})],
  harvests: [buildHarvest({points: 8})],
  weather: buildWeather(),
});
const OTHER_LOG = buildHuntLog({
  userId: OTHER_USER_ID,
  standId: OTHER_STAND_ID,
  date: '2026-06-30',
  sightings: [buildSighting({species: 'Coyote', count: 2})],
});
const logs = [OTHER_LOG, OWN_LOG];

test('the feed groups logs by month, newest first', async () => {
  await renderFeed({logs});

  const headings = screen.getAllByRole('heading', {name: /2026/});

  expect(headings.map(heading => heading.props.children)).toEqual([
    'November 2026',
    'June 2026',
  ]);
});

test.each([
  [/^Member/, 'Dale Walker'],
  [/^Stand/, 'Oak Flat'],
  [/^Species/, 'Coyote'],
  [/^Season/, '2025–26'],
])('the filter %s works offline', async (filterName, optionName) => {
  const {api} = await renderFeed({logs});
  api.isUnavailable = true;

  await pressButton(filterName);
  await pressButton(optionName);

  expect(await screen.findByText('2 coyotes')).toBeOnTheScreen();
  expect(screen.queryByText('4 does, 1 buck')).toBeNull();
});

test('the feed mounts a bounded number of rows for 20,000 logs', async () => {
  await renderFeed({logs: Array.from({length: 20_000}, () => buildHuntLog())});

  expect(screen.getByText('20,000 hunts')).toBeOnTheScreen();
  expect(screen.getAllByText('Nothing seen').length).toBeLessThan(30);
});

test('the app is usable and shows progress while the history loads', async () => {
  const device = await createSignedInDevice({logs});
  const buildChanges = device.api.routes['GET /changes'];
  device.api.routes['GET /changes'] = request =>
    request.params.logsSince === 0
      ? {
          ...(buildChanges(request) as Changes),
          cursor: 4,
          logsCursor: 1,
          hasMore: true,
        }
      : new Promise(() => {});
  renderApp(device);

  await openTab('Logs');

  expect(await screen.findByText('2 coyotes')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', {name: /past hunts/}),
  ).toHaveAccessibilityValue({now: 25});
});

test("a member cannot edit or delete another member's log", async () => {
  await renderFeed({logs, role: 'member'});

  await pressButton(/2 coyotes/);

  expect(await screen.findByText('Dale Walker')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /(Edit|Delete) log/})).toBeNull();
});

test("an author's edit is stamped later than the version that it edits", async () => {
  const device = await renderFeed({
    logs: [{...OWN_LOG, updatedAt: '2026-11-15T12:00:00Z'}],
    role: 'member',
  });
  await pressButton(/4 does/);
  await pressButton('Edit log');

  await pressButton('Doe, one more');

  expect(await submitLog(device)).toMatchObject({
    id: OWN_LOG.id,
    updatedAt: '2026-11-15T12:00:00.001Z',
  });
  expect(screen.getByText('5')).toBeOnTheScreen();
});

test("an admin deletes another member's log", async () => {
  const {api} = await renderFeed({logs, role: 'admin'});
  await pressButton(/2 coyotes/);

  await pressButton('Delete log');
  await pressButton('Delete');

  await screen.findByText('4 does, 1 buck');
  expect(screen.queryByText('2 coyotes')).toBeNull();
  expect(api.appliedOperations).toMatchObject([
    {type: 'log.delete', payload: {id: OTHER_LOG.id}},
  ]);
});

test("the Stand sheet lists the stand's last 3 logs", async () => {
  const earlierLogs = ['2026-11-01', '2026-11-02', '2026-11-03'].map(date =>
    buildHuntLog({date}),
  );
  renderApp(await createSignedInDevice({logs: [...logs, ...earlierLogs]}));
  await openTab('Bookings');

  await pressButton('Pine Ridge, Morning, free');

  const subtitles = await screen.findAllByText(/^Nov \d+ · AM/);
  expect(subtitles.map(subtitle => subtitle.props.children)).toEqual([
    'Nov 13 · AM · NW 7 mph',
    'Nov 3 · AM',
    'Nov 2 · AM',
  ]);
  expect(screen.getByText('8-point')).toBeOnTheScreen();
});
