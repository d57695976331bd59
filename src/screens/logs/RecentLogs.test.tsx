import {screen} from '@testing-library/react-native';
import {buildHuntLog, OTHER_STAND_ID} from '../../../test/builders';
import {buildWeather} from '../../../test/logBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';

test("the Stand sheet lists the stand's last 3 logs", async () => {
  const logs = [
    ...['2026-11-01', '2026-11-02', '2026-11-03'].map(date =>
      buildHuntLog({date}),
    ),
    buildHuntLog({weather: buildWeather()}),
    buildHuntLog({standId: OTHER_STAND_ID}),
  ];
  renderApp(await createSignedInDevice({logs}));
  await openTab('Bookings');

  await pressButton('Pine Ridge, Morning, free');

  const subtitles = await screen.findAllByText(/^Nov \d+ · AM/);
  expect(subtitles.map(subtitle => subtitle.props.children)).toEqual([
    'Nov 13 · AM · NW 7 mph',
    'Nov 3 · AM',
    'Nov 2 · AM',
  ]);
});
