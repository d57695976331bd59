import {expect, test} from './support/fixtures';
import {buildHuntSave} from './support/hunts';
import {TODAY} from './support/TestApi';

test('acceptance 10: insights appear', async ({api, launchDevice}) => {
  const {owner, member, stands} = await api.createClub();
  await api.applyOperations(owner, [
    buildHuntSave({standId: stands[0].id, sightings: [{count: 3}, {count: 2}]}),
    buildHuntSave({standId: stands[1].id, slot: 'pm', sightings: [{count: 1}]}),
  ]);
  const device = await launchDevice({user: owner});
  await device.openTab('Insights');
  await expect(device.getText('Insights start at 3 hunts')).toBeVisible();

  await api.applyOperations(member, [
    buildHuntSave({standId: stands[0].id, sightings: [{count: 2}]}),
  ]);

  // Stand 1 has (3 + 2 + 2) / 2 = 3.5, and Stand 2 has 1 / 1 = 1.0.
  const firstRow = device.getButton(
    'Stand 1. Morning: 3.5 seen per hunt, over 2 hunts. Afternoon: no hunts',
  );
  const secondRow = device.getButton(
    'Stand 2. Morning: no hunts. Afternoon: 1.0 seen per hunt, over 1 hunt',
  );
  await expect(firstRow).toHaveText('Stand 1 3.5 2 hunts – No hunts', {
    useInnerText: true,
  });
  await expect(secondRow).toHaveText('Stand 2 – No hunts 1.0 1 hunt', {
    useInnerText: true,
  });
  await expect(device.getText('Mornings at Stand 1 are best')).toBeVisible();
});

test.describe('with a fixed forecast', () => {
  test.beforeEach(({api}) =>
    api.dev.put('/weather', {
      fixedValues: {windFromDeg: 315, windSpeedMs: 3.1},
    }),
  );
  test.afterEach(({api}) => api.dev.put('/weather', {}));

  test('the wind and the scent cone remain after an offline start', async ({
    api,
    launchDevice,
  }) => {
    const {owner, stands} = await api.createClub();
    await api.createBooking(owner, stands[0].id, {date: TODAY, slot: 'am'});
    const device = await launchDevice({user: owner});
    const scentCone = device.getMap().locator('.scent-cone');
    await expect(scentCone).toBeAttached();

    await device.goOffline();
    await device.restart();

    await expect(device.getButton('Wind NW 7 mph')).toBeVisible();
    await expect(scentCone).toHaveAttribute('style', /rotate\(315deg\)/);
  });
});
