import {fireEvent, screen} from '@testing-library/react-native';
import {buildCheckIn, OTHER_USER_ID} from '../../../test/builders';
import {buildErrorHandler, CLUB_PATH} from '../../../test/clubBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {openScreen, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

async function renderDeletion(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice(records);
  renderApp(device);
  await openScreen('DeleteClub');
  return device;
}

test('the screen names who is still checked in', async () => {
  await renderDeletion({checkIns: [buildCheckIn({userId: OTHER_USER_ID})]});

  expect(screen.getByText('Not checked out: Dale Walker')).toBeOnTheScreen();
});

test.each([
  [' ', "Type the club's name first."],
  ['Creek', "That isn't the club's name."],
])('the name %j is refused', async (name, expectedMessage) => {
  const {api} = await renderDeletion();
  api.routes[`DELETE ${CLUB_PATH}`] = buildErrorHandler(
    422,
    'club_name_mismatch',
  );
  fireEvent.changeText(screen.getByLabelText(/^Type the club's name/), name);

  await pressButton('Delete club for everyone');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
