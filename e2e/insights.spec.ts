import {randomUUID} from 'node:crypto';
import type {Slot} from '../src/domain/records';
import type {OperationInput} from '../src/sync/operations';
import {expect, test} from './support/fixtures';
import {START_TIME, TODAY} from './support/TestApi';

/** Returns a 3-hour hunt with one sighting row for each of `counts`. */
function buildLogSave(
  standId: string,
  slot: Slot,
  counts: number[],
): OperationInput {
  return {
    type: 'log.save',
    payload: {
      id: randomUUID(),
      standId,
      date: '2026-11-12',
      slot,
      startTime: slot === 'am' ? '06:00' : '14:00',
      endTime: slot === 'am' ? '09:00' : '17:00',
      sightings: counts.map(count => ({
        id: randomUUID(),
        species: 'Whitetail',
        sex: 'unknown',
        count,
      })),
      harvests: [],
      updatedAt: START_TIME,
    },
  };
}

test('acceptance 10: insights appear', async ({api, launchDevice}) => {
  const {owner, member, stands} = await api.createClub();
  await api.applyOperations(owner, [
    buildLogSave(stands[0].id, 'am', [3, 2]),
    buildLogSave(stands[1].id, 'pm', [1]),
  ]);
  const device = await launchDevice({user: owner});
  await device.openTab('Insights');
  await expect(device.getText('Insights start at 3 hunts')).toBeVisible();

  await api.applyOperations(member, [buildLogSave(stands[0].id, 'am', [2])]);

  // Stand 1 has (3 + 2 + 2) / 2 = 3.5, and Stand 2 has 1 / 1 = 1.0.
  await expect(
    device.getButton(
      'Stand 1. Morning: 3.5 seen per hunt, over 2 hunts. Afternoon: no hunts',
    ),
  ).toContainText('3.5 · 2 hunts');
  await expect(
    device.getButton(
      'Stand 2. Morning: no hunts. Afternoon: 1.0 seen per hunt, over 1 hunt',
    ),
  ).toContainText('1.0 · 1 hunt');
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
    const scentCone = device.page
      .getByTitle('Property map')
      .contentFrame()
      .locator('.scent-cone');
    await expect(scentCone).toBeAttached();

    await device.goOffline();
    await device.restart();

    await expect(device.getButton('Wind NW 7 mph')).toBeVisible();
    await expect(scentCone).toHaveAttribute('style', /rotate\(315deg\)/);
  });
});
