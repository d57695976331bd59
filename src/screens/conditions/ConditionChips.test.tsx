import {screen} from '@testing-library/react-native';
import {buildForecast, renderMapWithForecast} from '../../../test/forecasts';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {pressButton, pressRadio} from '../../../test/userActions';
import {HOUR_MS} from '../../domain/slots';

async function renderStoredForecast(ageHours: number) {
  const device = await renderMapWithForecast();
  screen.unmount();
  device.api.isUnavailable = true;
  device.adapters.clock.advanceTime(ageHours * HOUR_MS);
  renderApp(device);
}

test('the wind chip opens the hours around the slot', async () => {
  await renderMapWithForecast();

  await pressButton('Wind NW 7 mph');

  expect(
    await screen.findByText('Your scent drifts southeast'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('10 AM · NW 7 mph · 39°F')).toBeOnTheScreen();
});

test('Refresh replaces the stored forecast', async () => {
  const {api} = await renderMapWithForecast();
  await pressButton('Wind NW 7 mph');
  api.routes['GET /weather/forecast'] = () => buildForecast({windFromDeg: 90});

  await pressButton('Refresh');

  expect(await screen.findByText('E 7 mph · Clear')).toBeOnTheScreen();
});

test('an offline start shows the stored forecast with its age and credit', async () => {
  await renderStoredForecast(3);

  await pressButton('Wind NW 7 mph');

  expect(await screen.findByText('Updated 3 hours ago')).toBeOnTheScreen();
  expect(screen.getByText('Test weather')).toBeOnTheScreen();
});

test('the wind chip shows the age of a forecast that is a day old', async () => {
  await renderStoredForecast(24);

  expect(await screen.findByText('NW 7 mph · 1 day old')).toBeOnTheScreen();
});

test('a date beyond the forecast says so', async () => {
  await renderMapWithForecast();
  await pressButton('Next day');
  await pressButton('Next day');

  await pressButton(/^Sunrise/);

  expect(
    await screen.findByText("The forecast doesn't reach this far"),
  ).toBeOnTheScreen();
});

test('the sun and the moon are shown without a forecast', async () => {
  renderApp(await createSignedInDevice());

  await pressButton(/^Sunrise 6:5\d AM$/);

  expect(await screen.findByText('No forecast yet')).toBeOnTheScreen();
  expect(screen.getByText('Waxing crescent moon')).toBeOnTheScreen();
});

test('the afternoon shows the sunset', async () => {
  await renderMapWithForecast();

  await pressRadio('PM');

  expect(screen.getByLabelText(/^Sunset 5:0\d PM$/)).toBeOnTheScreen();
});
