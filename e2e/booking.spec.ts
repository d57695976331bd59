import {expect, test} from './support/fixtures';
import {TODAY, TOMORROW} from './support/TestApi';

test('a booking takes two taps and appears on another phone', async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const [booker, observer] = await Promise.all([
    launchDevice({user: member}),
    launchDevice({user: owner}),
  ]);
  await expect(observer.getPin('Stand 1')).toHaveAttribute(
    'data-status',
    'free',
  );

  await booker.getPin('Stand 1').click();
  await booker.getButton('Book this morning').click();

  await expect(booker.getPin('Stand 1')).toHaveAttribute('data-status', 'mine');
  await expect(observer.getPin('Stand 1')).toHaveAttribute(
    'data-status',
    'booked',
  );
});

test('acceptance 2: two members race for a slot', async ({
  api,
  launchDevice,
}) => {
  const {owner, member} = await api.createClub();
  const devices = await Promise.all([
    launchDevice({user: owner}),
    launchDevice({user: member}),
  ]);
  let releaseRequests = () => {};
  const requestBarrier = new Promise<void>(
    resolve => (releaseRequests = resolve),
  );
  for (const device of devices) {
    await device.page.route('**/sync', route =>
      requestBarrier.then(() => route.continue()),
    );
    await device.getButton('Next day').click();
    await device.getPin('Stand 1').click();
  }

  await Promise.all(
    devices.map(device => device.getButton('Book tomorrow morning').click()),
  );
  releaseRequests();

  const listBookings = async () =>
    (await api.fetchChanges(owner)).bookings.filter(
      booking => booking.status === 'confirmed',
    );
  await expect.poll(listBookings).toHaveLength(1);
  const [{userId: winnerId}] = await listBookings();
  const [winner, loser] =
    winnerId === owner.user.id ? devices : devices.toReversed();
  await expect(loser.getSheet('Stand taken')).toBeVisible();
  await expect(loser.getPin('Stand 1')).toHaveAttribute(
    'data-status',
    'booked',
  );
  await expect(winner.getPin('Stand 1')).toHaveAttribute('data-status', 'mine');
  await expect(winner.getPin('Stand 1')).toHaveAttribute(
    'data-pending',
    'false',
  );
});

test('"Move here" frees the stand that the member held', async ({
  api,
  launchDevice,
}) => {
  const {member, stands} = await api.createClub();
  await api.createBooking(member, stands[0].id, {date: TODAY, slot: 'am'});
  const device = await launchDevice({user: member});

  await device.getPin('Stand 2').click();
  await device.getButton('Move here').click();

  await expect(device.getPin('Stand 2')).toHaveAccessibleName('Stand 2, yours');
  await expect(device.getPin('Stand 1')).toHaveAccessibleName('Stand 1, free');
});

test("archiving a stand removes its pin and its holder's booking", async ({
  api,
  launchDevice,
}) => {
  const {owner, member, stands} = await api.createClub();
  await api.createBooking(member, stands[0].id, {date: TOMORROW, slot: 'am'});
  const [admin, holder] = await Promise.all([
    launchDevice({user: owner}),
    launchDevice({user: member}),
  ]);
  await holder.openTab('Bookings');

  await admin.getPin('Stand 1').click();
  await admin.getButton('Manage stand').click();
  await admin.getButton('Archive stand').click();
  await admin
    .getSheet('Archive Stand 1?')
    .getByRole('button', {name: 'Archive stand'})
    .click();

  await expect(admin.getPin('Stand 1')).toHaveCount(0);
  await expect(holder.getText('Nothing booked')).toBeVisible();
});

test("a phone in another timezone shows the club's date and slot", async ({
  api,
  launchDevice,
}) => {
  const {member} = await api.createClub();

  const device = await launchDevice({
    user: member,
    timezoneId: 'Pacific/Kiritimati',
  });

  await expect(device.getText('Today, Nov 14')).toBeVisible();
  await expect(device.page.getByRole('radio', {name: 'AM'})).toBeChecked();
});
