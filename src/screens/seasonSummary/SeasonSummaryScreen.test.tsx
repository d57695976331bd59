import {screen} from '@testing-library/react-native';
import {
  buildHarvest,
  buildMember,
  buildPhoto,
  NOW,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
  USER_ID,
} from '../../../test/builders';
import {buildHunts} from '../../../test/logBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openScreen, openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';
import type {SummarySubject} from '../../domain/seasonSummary';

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
  await openScreen('SeasonSummary', subject);
}

describe('entry points', () => {
  // Pine Ridge has 3 + 3 + 4.5 hours, Oak Flat 3, Sam Hollis 3 + 3 + 3, and Dale Walker 4.5.
  test.each([
    ['Insights', [/^Pine Ridge\. Morning/], 10.5],
    ['Insights', ['Your season'], 9],
    ['Insights', ['By member', 'Dale Walker'], 4.5],
    ['Insights', ['By stand', 'Oak Flat'], 3],
    ['Bookings', ['Pine Ridge, Morning, free', 'Summary'], 10.5],
    ['Club', [/Dale W/], 4.5],
  ])(
    '%s, then %p, opens a summary of %d hours',
    async (tabName, buttonNames, expectedHours) => {
      renderApp(await createSignedInDevice({logs: LOGS}));
      await openTab(tabName);

      for (const buttonName of buttonNames) {
        await pressButton(buttonName);
      }

      expect(
        await screen.findByLabelText(`Hours: ${expectedHours}`),
      ).toBeOnTheScreen();
    },
  );
});

test("a stand's totals count every member's hunts there", async () => {
  await renderSummary({standId: STAND_ID}, {logs: LOGS});

  expect(await screen.findByLabelText('Hunts: 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('Seen: 5')).toBeOnTheScreen();
  expect(screen.getByLabelText('Harvest: 1')).toBeOnTheScreen();
});

test("a member's species count only their own sightings", async () => {
  await renderSummary({userId: USER_ID}, {logs: LOGS});

  expect(await screen.findByLabelText('Whitetail: 3 seen')).toBeOnTheScreen();
});

test.each([
  [1, 'Mornings are best'],
  [2, 'Mornings and afternoons are even'],
  [3, 'Afternoons are best'],
])(
  '2 seen in a morning and %d in an afternoon read "%s"',
  async (afternoonCount, expectedFinding) => {
    const logs = [
      ...buildHunts([2]),
      ...buildHunts([afternoonCount], {slot: 'pm'}),
    ];

    await renderSummary({standId: STAND_ID}, {logs});

    expect(await screen.findByText(expectedFinding)).toBeOnTheScreen();
  },
);

test('a harvest opens its log', async () => {
  await renderSummary({standId: STAND_ID}, {logs: LOGS});

  await pressButton(/8-point buck/);

  expect(
    await screen.findByText(/9:00 PM – 1:30 AM next day/),
  ).toBeOnTheScreen();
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
  expect(screen.getByRole('button', {name: 'Log hunt'})).toBeOnTheScreen();
});
