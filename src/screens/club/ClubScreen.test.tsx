import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildCheckIn,
  buildHuntLog,
  buildMember,
  NOW,
  OTHER_USER_ID,
} from '../../../test/builders';
import {renderClubTab} from '../../../test/clubActions';
import {buildJoinRequest} from '../../../test/clubBuilders';
import {reconnectNetwork} from '../../../test/networkActions';

const LARGE_ROSTER = Array.from({length: 500}, (_, index) =>
  buildMember({userId: `hunter-${index}`, displayName: `Hunter ${index}`}),
);

test("the roster counts only this season's hunts", async () => {
  const dates = ['2026-06-30', '2026-07-01', '2026-11-13'];

  await renderClubTab({logs: dates.map(date => buildHuntLog({date}))});

  expect(await screen.findByText('2 hunts')).toBeOnTheScreen();
});

test.each([
  [null, 'On Pine Ridge now'],
  [NOW, 'Not checked out of Pine Ridge'],
])('a check-in with endedAt=%s reads "%s"', async (endedAt, expectedText) => {
  await renderClubTab({
    checkIns: [buildCheckIn({userId: OTHER_USER_ID, endedAt})],
  });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a roster of 500 is virtualized', async () => {
  await renderClubTab({members: LARGE_ROSTER});

  expect(await screen.findByText('Hunter 0')).toBeOnTheScreen();
  expect(screen.queryByText('Hunter 499')).toBeNull();
});

test('a large roster can be searched', async () => {
  await renderClubTab({members: LARGE_ROSTER});

  fireEvent.changeText(screen.getByLabelText('Search members'), '499');

  expect(await screen.findByText('Hunter 499')).toBeOnTheScreen();
});

test('the number of waiting requests is refetched after a sync', async () => {
  const device = await renderClubTab();
  device.joinRequests.push(buildJoinRequest());

  await reconnectNetwork(device);

  expect(await screen.findByText('1 request')).toBeOnTheScreen();
});

test('a member has no Members row', async () => {
  await renderClubTab({role: 'member'});

  expect(screen.queryByText('Members')).toBeNull();
});
