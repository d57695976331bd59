import {screen} from '@testing-library/react-native';
import {buildStand, CLUB_ID, STAND_ID} from '../../../test/builders';
import {renderPropertyScreen} from '../../../test/mapActions';
import {createSignedInDevice} from '../../../test/renderApp';
import {fillField, pressButton, pressRadio} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

async function renderStands(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice(records);
  await renderPropertyScreen(device, 'Stands');
  return device;
}

test("an admin's press on a stand opens its editor", async () => {
  await renderStands();

  await pressButton(/Oak Flat/);

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Oak Flat');
});

test('a restored stand returns to the active list', async () => {
  const {api} = await renderStands({stands: [buildStand({archived: true})]});
  api.routes[`POST /clubs/${CLUB_ID}/stands/${STAND_ID}/restore`] = () => {
    api.records.stands = [buildStand()];
    return buildStand();
  };
  await pressRadio('Archived · 1');

  await pressButton('Restore Pine Ridge');

  expect(
    await screen.findByRole('button', {name: /^Pine Ridge/}),
  ).toBeOnTheScreen();
});

test('a member can neither add nor restore a stand', async () => {
  await renderStands({role: 'member', stands: [buildStand({archived: true})]});

  await pressRadio('Archived · 1');

  expect(await screen.findByText('Pine Ridge')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', {name: /Add a stand|Restore/}),
  ).toBeNull();
});

test('a long list can be searched', async () => {
  const stands = Array.from({length: 40}, (_, index) =>
    buildStand({id: `stand-${index}`, name: `Stand ${index}`}),
  );
  await renderStands({stands});

  await fillField('Search stands', 'stand 37');

  expect(await screen.findByText(/^Stand \d+$/)).toHaveTextContent('Stand 37');
});
