import {screen} from '@testing-library/react-native';
import {createClubDevice} from '../../../test/clubActions';
import {buildClubSummary} from '../../../test/clubBuilders';
import {renderApp} from '../../../test/renderApp';
import {openScreen, pressButton} from '../../../test/userActions';
import {ApiError} from '../../services/errors';

async function renderDeletion() {
  const device = await createClubDevice();
  renderApp(device);
  await openScreen('AccountDeletion');
  return device;
}

async function requestDeletion() {
  await pressButton('Delete my data');
  await pressButton('Delete for good');
}

test('an accepted deletion erases the phone', async () => {
  const {api, adapters} = await renderDeletion();
  api.routes['DELETE /me'] = () => {};

  await requestDeletion();

  await screen.findByText('Your account is deleted.');
  expect(await adapters.storage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('user'),
  );
});

test("a failed deletion keeps the club's records", async () => {
  const {api, adapters} = await renderDeletion();
  api.isUnavailable = true;

  await requestDeletion();

  await screen.findByText(/server is having trouble/);
  expect(await adapters.storage.getAllKeys()).toContainEqual(
    expect.stringContaining('/clubs/'),
  );
});

test('an owns_club refusal lists the owned club', async () => {
  const {api} = await renderDeletion();
  api.routes['DELETE /me'] = () => {
    api.routes['GET /clubs'] = () => [buildClubSummary()];
    throw new ApiError(409, 'owns_club', 'user owns a club');
  };

  await requestDeletion();

  await screen.findByRole('button', {name: /^Creek Lease/});
  expect(screen.getByRole('button', {name: 'Delete my data'})).toBeDisabled();
});
