import {screen} from '@testing-library/react-native';
import {buildCheckIn} from '../../../test/builders';
import {renderAppAt} from '../../../test/checkInActions';
import {getInstant} from '../../../test/clubTime';
import {submitLog} from '../../../test/logActions';
import {restartApp} from '../../../test/renderApp';
import {openScreen, pressButton} from '../../../test/userActions';

async function tallyDoe() {
  const device = await renderAppAt('07:05', {checkIns: [buildCheckIn()]});
  await openScreen('CheckIn');
  await pressButton('+ Doe');
  await screen.findByText('Whitetail · 7:05 AM');
  return device;
}

test("each tally reaches the hunt's log with its own time", async () => {
  const device = await tallyDoe();
  device.adapters.clock.setTime(getInstant('08:20'));

  await pressButton('+ Doe');
  await pressButton('Check out');

  expect((await submitLog(device)).sightings).toMatchObject([
    {sex: 'female', count: 1, time: '07:05'},
    {sex: 'female', count: 1, time: '08:20'},
  ]);
});

test('a tally survives a force-quit', async () => {
  const device = await tallyDoe();

  restartApp(device);

  await openScreen('CheckIn');
  expect(await screen.findByText('Whitetail · 7:05 AM')).toBeOnTheScreen();
});
