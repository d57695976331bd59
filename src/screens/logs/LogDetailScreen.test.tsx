import {screen} from '@testing-library/react-native';
import {
  buildHuntLog,
  buildSighting,
  OTHER_USER_ID,
} from '../../../test/builders';
import {renderFeed, submitLog} from '../../../test/logActions';
import {buildErrorHandler} from '../../../test/networkFaults';
import {pressButton} from '../../../test/userActions';

const OWN_LOG = buildHuntLog({sightings: [buildSighting({count: 4})]});
const OTHER_LOG = buildHuntLog({
  userId: OTHER_USER_ID,
  sightings: [buildSighting({species: 'Coyote', count: 2})],
});
const logs = [OTHER_LOG, OWN_LOG];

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
});

test("an admin deletes another member's log", async () => {
  const {api} = await renderFeed({logs, role: 'admin'});
  await pressButton(/2 coyotes/);

  await pressButton('Delete log');
  await pressButton('Delete');

  await screen.findByText('4 does');
  expect(screen.queryByText('2 coyotes')).toBeNull();
  expect(api.appliedOperations).toMatchObject([
    {type: 'log.delete', payload: {id: OTHER_LOG.id}},
  ]);
});

test('a log without an author is labelled "Former member"', async () => {
  await renderFeed({logs: [{...OTHER_LOG, userId: null}]});

  await pressButton(/2 coyotes/);

  expect(await screen.findByText('Former member')).toBeOnTheScreen();
});

test('no weather is promised by a server that has no source', async () => {
  const {api} = await renderFeed({logs});
  api.routes['GET /weather'] = buildErrorHandler(503, 'weather_not_configured');

  await pressButton(/2 coyotes/);

  expect(
    await screen.findByText("Automatic weather isn't set up"),
  ).toBeOnTheScreen();
});
