import {screen} from '@testing-library/react-native';
import {
  buildHuntLog,
  buildSighting,
  OTHER_STAND_ID,
  OTHER_USER_ID,
} from '../../../test/builders';
import {renderFeed} from '../../../test/logActions';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {Changes} from '../../services/sync';

const OWN_LOG = buildHuntLog({
  sightings: [buildSighting({sex: 'male'}), buildSighting({count: 4})],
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

test('the feed shows the first page and the progress while the history loads', async () => {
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
