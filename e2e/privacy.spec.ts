import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';

test('acceptance 7: a non-member gets 404 and no data', async ({
  api,
  request,
}) => {
  const {clubId, stands} = await api.createClub();
  const {token} = await api.createEmptyClub();
  const requestStand = (requestedClubId: string) =>
    request.get(`${api.url}/clubs/${requestedClubId}/stands/${stands[0].id}`, {
      headers: {Authorization: `Bearer ${token}`},
    });
  const missingClubId = randomUUID();
  const missingClubBody = await (await requestStand(missingClubId)).text();

  const response = await requestStand(clubId);

  expect(response.status()).toBe(404);
  expect(await response.text()).toBe(
    missingClubBody.replace(missingClubId, clubId),
  );
});
