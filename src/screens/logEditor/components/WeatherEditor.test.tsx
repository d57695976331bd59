import {screen} from '@testing-library/react-native';
import {buildClub, buildStand} from '../../../../test/builders';
import {renderEditor, renderFeed, submitLog} from '../../../../test/logActions';
import {buildWeather} from '../../../../test/logBuilders';
import {fillField, pressButton} from '../../../../test/userActions';

test("the card shows the fetched weather in the club's units", async () => {
  await renderEditor({club: buildClub({units: 'metric'})});

  expect(screen.getByText('3°C · Partly cloudy')).toBeOnTheScreen();
  expect(screen.getByText('NW 11 km/h')).toBeOnTheScreen();
});

test('a refresh keeps an edited value and replaces the others', async () => {
  const device = await renderEditor();
  await pressButton('Edit weather');
  await fillField('Temp (°F)', '50');
  await pressButton('Done');
  device.api.routes['GET /weather'] = () =>
    buildWeather({tempC: 0, symbol: 'fog'});

  await pressButton('Refresh weather');

  await screen.findByText('50°F · Fog');
  expect((await submitLog(device)).weather).toMatchObject({
    tempC: 10,
    symbol: 'fog',
    editedFields: ['tempC'],
  });
});

test('approximate weather is marked', async () => {
  const {api} = await renderEditor();
  api.routes['GET /weather'] = () => buildWeather({approximate: true});

  await pressButton('Refresh weather');

  expect(
    await screen.findByText('Approximate · from Nov 14, 6:00 AM'),
  ).toBeOnTheScreen();
});

test('a weather request that never responds does not delay a save', async () => {
  const device = await renderFeed({stands: [buildStand()]});
  device.api.routes['GET /weather'] = () => new Promise(() => {});
  await pressButton('Log hunt');

  expect((await submitLog(device)).weather).toBeNull();
});
