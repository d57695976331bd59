import {screen} from '@testing-library/react-native';
import {
  buildCheckIn,
  buildHuntLog,
  buildSighting,
  STAND_ID,
  TODAY,
} from '../../../test/builders';
import {renderAppAt} from '../../../test/checkInActions';
import {submitLog} from '../../../test/logActions';
import {openScreen, openTab, pressButton} from '../../../test/userActions';

const checkIns = [buildCheckIn()];
const EXPECTED_HUNT = {
  standId: STAND_ID,
  date: TODAY,
  slot: 'am',
  startTime: '07:00',
  endTime: '09:30',
};

test('"Saw nothing" saves the hunt in one tap', async () => {
  const device = await renderAppAt('09:30', {checkIns});
  await pressButton('Check out');

  const log = await submitLog(device, 'Saw nothing');

  expect(log).toMatchObject({...EXPECTED_HUNT, sightings: []});
});

test('the editor opens with the stand, date, slot and times filled in', async () => {
  const device = await renderAppAt('09:30', {checkIns});
  await pressButton('Check out');

  await pressButton('Log what I saw');

  expect(await submitLog(device)).toMatchObject(EXPECTED_HUNT);
});

test('a declined offer leaves no draft', async () => {
  await renderAppAt('09:30', {checkIns});
  await pressButton('Check out');

  await pressButton('Not now');

  await openTab('Logs');
  await screen.findByText('No hunts logged yet');
  expect(screen.queryByText('Draft')).toBeNull();
});

test('a postponed tally stays in the feed as a draft', async () => {
  await renderAppAt('09:30', {checkIns});
  await openScreen('CheckIn');
  await pressButton('+ Doe');
  await pressButton('Check out');

  await pressButton('Finish later');

  await openTab('Logs');
  expect(await screen.findByText('Today · AM · 1 doe')).toBeOnTheScreen();
});

test('a hunt that was logged on stand keeps its one log', async () => {
  const log = buildHuntLog({date: TODAY, sightings: [buildSighting()]});
  const device = await renderAppAt('09:30', {checkIns, logs: [log]});
  await pressButton('Check out');

  await submitLog(device);

  expect(device.api.records.logs).toMatchObject([
    {id: log.id, endTime: '09:30'},
  ]);
});
