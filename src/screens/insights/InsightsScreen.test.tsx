import {screen, userEvent} from '@testing-library/react-native';
import {
  buildClub,
  buildHarvest,
  buildHuntLog,
  buildSighting,
  buildStand,
  OTHER_STAND_ID,
  OTHER_USER_ID,
} from '../../../test/builders';
import {buildHunts} from '../../../test/logBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {
  openTab,
  pressButton,
  pressRadio,
  renderTab,
} from '../../../test/userActions';
import type {Changes} from '../../services/sync';

test('a deleted log does not count toward the 3 that Insights needs', async () => {
  await renderTab('Insights', {
    logs: [...buildHunts([1, 2]), buildHuntLog({deleted: true})],
  });

  expect(await screen.findByText(/^Log 1 more hunt /)).toBeOnTheScreen();
});

test('an empty season has its own message and offers the last one with logs', async () => {
  await renderTab('Insights', {
    logs: buildHunts([1, 2, 3], {date: '2026-06-30'}),
  });
  await screen.findByText('No hunts in 2026–27');

  await pressButton('See 2025–26');

  expect(screen.getByLabelText('Seen: 6')).toBeOnTheScreen();
});

test("the season selector shows another season's logs", async () => {
  await renderTab('Insights', {
    logs: [...buildHunts([1, 2]), ...buildHunts([7], {date: '2025-11-01'})],
  });

  await pressButton('Season 2026–27');
  await pressButton(/Jul 1, 2025 – Jun 30, 2026/);

  expect(screen.getByLabelText('Seen: 7')).toBeOnTheScreen();
});

test('the species filter divides by every hunt', async () => {
  const sightings = [buildSighting({species: 'Coyote', count: 2})];
  await renderTab('Insights', {
    logs: [...buildHunts([5, 5]), buildHuntLog({sightings})],
  });

  await pressRadio('Coyote');

  expect(screen.getByText('0.7 seen per hunt, over 3 hunts')).toBeOnTheScreen();
});

describe('weather charts', () => {
  const logs = [
    ...buildHunts([4, 1], {weather: {windFromDeg: 315, tempC: -21}}),
    ...buildHunts([9]),
  ];

  // -21 °C is -5.8 °F.
  test.each([
    ['From NW', 'metric'],
    ['-25 to -20°C', 'metric'],
    ['-10 to 0°F', 'imperial'],
  ] as const)(
    '"%s" has its total, rate and hunt count',
    async (group, units) => {
      await renderTab('Insights', {club: buildClub({units}), logs});

      expect(
        await screen.findByLabelText(
          `${group}: 5 seen in all, 2.5 seen per hunt, over 2 hunts`,
        ),
      ).toBeOnTheScreen();
    },
  );

  test('a hunt without weather is counted separately', async () => {
    await renderTab('Insights', {logs});

    expect(
      await screen.findByLabelText(/From 2 hunts. 1 more hunt has no wind/),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/From 2 hunts. 1 more hunt has no temperature/),
    ).toBeOnTheScreen();
  });

  test('the sectors below the best 3 are listed on request', async () => {
    await renderTab('Insights', {
      logs: [1, 2, 3, 4, 5].flatMap(count =>
        buildHunts([count], {weather: {windFromDeg: 45 * count}}),
      ),
    });
    expect(await screen.findAllByLabelText(/^From [NESW]+:/)).toHaveLength(3);

    await pressButton('Show all 5');

    expect(screen.getByLabelText(/^From NE: 1 seen/)).toBeOnTheScreen();
  });
});

test('the hour chart names the hour with the most animals', async () => {
  const sightings = [
    buildSighting({time: '23:30', count: 2}),
    buildSighting({time: '22:10'}),
  ];
  await renderTab('Insights', {
    logs: [buildHuntLog({sightings}), ...buildHunts([0, 0])],
  });

  expect(
    await screen.findByText('Sightings peak from 11 PM to 12 AM'),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText('10 PM: 1 seen. 11 PM: 2 seen'),
  ).toBeOnTheScreen();
});

test('the harvest chart names the stand with the most harvests', async () => {
  const log = buildHuntLog({
    standId: OTHER_STAND_ID,
    harvests: [buildHarvest()],
  });
  await renderTab('Insights', {logs: [log, ...buildHunts([0, 0])]});

  expect(
    await screen.findByText('Oak Flat has the most harvests'),
  ).toBeOnTheScreen();
});

test('a season of empty hunts has no best stand', async () => {
  await renderTab('Insights', {logs: buildHunts([0, 0, 0])});

  expect(
    await screen.findByLabelText(
      'Seen per hunt. Nothing seen yet. From 3 hunts.',
    ),
  ).toBeOnTheScreen();
});

test('a chart explains why a higher rate over 1 hunt is not the best', async () => {
  await renderTab('Insights', {
    logs: [
      ...buildHunts([1, 1, 1]),
      ...buildHunts([9], {standId: OTHER_STAND_ID}),
    ],
  });

  expect(
    await screen.findByLabelText(
      /Pine Ridge are best.*too few to count as best/,
    ),
  ).toBeOnTheScreen();
});

test("an archived stand's logs still count", async () => {
  await renderTab('Insights', {
    stands: [buildStand({archived: true})],
    logs: buildHunts([1, 2, 3]),
  });

  expect(
    await screen.findByLabelText(/^Pine Ridge \(archived\). Morning: 2.0 seen/),
  ).toBeOnTheScreen();
});

test("a deleted account's logs still count", async () => {
  await renderTab('Insights', {logs: buildHunts([1, 2, 3], {userId: null})});

  expect(await screen.findByLabelText('Seen: 6')).toBeOnTheScreen();
});

test('a chart of 150 stands starts with the best 5 and shows more on request', async () => {
  const stands = Array.from({length: 150}, (_, index) =>
    buildStand({id: `stand-${index}`, name: `Stand ${index}`}),
  );
  await renderTab('Insights', {
    stands,
    logs: stands.flatMap(({id}, index) => buildHunts([index], {standId: id})),
  });
  const initialRows = await screen.findAllByLabelText(/^Stand \d+\. Morning/);

  await userEvent.press(screen.getByText('Show more'));

  expect(initialRows).toHaveLength(5);
  expect(initialRows[0]).toHaveAccessibleName(/^Stand 149\./);
  expect(screen.getAllByLabelText(/^Stand \d+\. Morning/)).toHaveLength(30);
});

test("the member picker shows each member's hunts in the season", async () => {
  await renderTab('Insights', {
    logs: [
      ...buildHunts([1, 2, 3]),
      ...buildHunts([1, 1], {userId: OTHER_USER_ID}),
    ],
  });

  await pressButton('By member');

  expect(
    await screen.findByRole('button', {name: 'Dale Walker'}),
  ).toHaveTextContent(/2 hunts$/);
});

test('the figures carry a warning until the log history has arrived', async () => {
  const device = await createSignedInDevice({logs: buildHunts([1, 2, 3])});
  const buildChanges = device.api.routes['GET /changes'];
  device.api.routes['GET /changes'] = request => {
    device.api.isUnavailable = true;
    return {...(buildChanges(request) as Changes), hasMore: true};
  };
  renderApp(device);

  await openTab('Insights');

  expect(await screen.findByText(/these numbers may change/)).toBeOnTheScreen();
});

test('Insights works after an offline start', async () => {
  const device = await renderTab('Insights', {logs: buildHunts([1, 2, 3])});
  await screen.findByLabelText('Seen: 6');
  screen.unmount();
  device.api.isUnavailable = true;

  renderApp(device);
  await openTab('Insights');

  expect(await screen.findByLabelText('Seen: 6')).toBeOnTheScreen();
});
