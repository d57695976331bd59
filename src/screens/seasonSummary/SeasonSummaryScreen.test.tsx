import {act, screen} from '@testing-library/react-native';
import {
  buildHarvest,
  buildMember,
  buildPhoto,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
} from '../../../test/builders';
import {buildHunts} from '../../../test/insightBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';
import type {SummarySubject} from '../../domain/seasonSummary';
import {navigationRef} from '../../navigation/clubNavigation';

const LOGS = [
  ...buildHunts([1, 0]),
  ...buildHunts([4], {
    userId: OTHER_USER_ID,
    slot: 'pm',
    startTime: '21:00',
    endTime: '01:30',
    harvests: [buildHarvest({species: 'Whitetail', sex: 'male', points: 8})],
  }),
  ...buildHunts([2], {standId: OTHER_STAND_ID}),
];

async function renderSummary(
  subject: SummarySubject,
  records: Partial<ClubRecords>,
) {
  renderApp(await createSignedInDevice(records));
  await screen.findByRole('tab', {name: 'Insights'});
  await act(async () => navigationRef.navigate('SeasonSummary', subject));
}

test("a stand's bar opens its totals, best slot and harvests", async () => {
  renderApp(await createSignedInDevice({logs: LOGS}));
  await openTab('Insights');

  await pressButton(/^Pine Ridge\. Morning/);

  for (const label of ['Hunts: 3', 'Hours: 10.5', 'Seen: 5', 'Harvests: 1']) {
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  }
  expect(screen.getByText('Afternoons are best')).toBeOnTheScreen();
  expect(screen.getByText('8-point buck')).toBeOnTheScreen();
});

test("a member's summary counts only their own logs", async () => {
  renderApp(await createSignedInDevice({logs: LOGS}));
  await openTab('Insights');

  await pressButton('Your season');

  expect(await screen.findByLabelText('Hours: 9')).toBeOnTheScreen();
  expect(screen.getByLabelText('Whitetail: 3 seen')).toBeOnTheScreen();
});

test("a removed member's summary keeps its counts and loses the name", async () => {
  const members = [
    buildMember({role: 'owner'}),
    buildMember({userId: OTHER_USER_ID, displayName: null, removedAt: NOW}),
  ];

  await renderSummary({userId: OTHER_USER_ID}, {members, logs: LOGS});

  expect(await screen.findByLabelText('Seen: 4')).toBeOnTheScreen();
  expect(screen.getByText('Former member')).toBeOnTheScreen();
});

test("the photo strip holds only the stand's photos", async () => {
  const logs = [
    ...buildHunts([0], {photos: [buildPhoto(), buildPhoto()]}),
    ...buildHunts([0], {photos: [buildPhoto()], standId: OTHER_STAND_ID}),
  ];

  await renderSummary({standId: STAND_ID}, {logs});

  expect(await screen.findAllByRole('button', {name: /photo/i})).toHaveLength(
    2,
  );
});

test('a stand without logs offers to log a hunt', async () => {
  await renderSummary({standId: STAND_ID}, {});

  expect(await screen.findByText('No hunts in 2026–27')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Log a hunt'})).toBeOnTheScreen();
});
