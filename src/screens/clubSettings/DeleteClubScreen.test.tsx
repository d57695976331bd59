import {fireEvent, screen} from '@testing-library/react-native';
import {buildCheckIn, OTHER_USER_ID} from '../../../test/builders';
import {CLUB_PATH} from '../../../test/clubBuilders';
import {buildErrorHandler} from '../../../test/networkFaults';
import {pressButton, renderScreen} from '../../../test/userActions';

test('the screen names who is still checked in', async () => {
  await renderScreen('DeleteClub', {
    checkIns: [buildCheckIn({userId: OTHER_USER_ID})],
  });

  expect(screen.getByText('Not checked out: Dale Walker')).toBeOnTheScreen();
});

test.each([
  [' ', "Type the club's name first."],
  ['Creek', "That isn't the club's name."],
])('the name %j is refused', async (name, expectedMessage) => {
  const {api} = await renderScreen('DeleteClub');
  api.routes[`DELETE ${CLUB_PATH}`] = buildErrorHandler(
    422,
    'club_name_mismatch',
  );
  fireEvent.changeText(screen.getByLabelText(/^Type the club's name/), name);

  await pressButton('Delete club for everyone');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
