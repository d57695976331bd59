import type {Device} from '../support/Device';
import {buildHuntSave} from '../support/hunts';
import {TODAY} from '../support/TestApi';
import {expect, test as base} from './support/fixtures';
import {createLargeClub} from './support/largeClub';
import {suspendRequests} from './support/suspendRequests';

const INSIGHTS_SECTIONS = [
  'Seen per hunt',
  'By wind',
  'By temperature',
  'By time of day',
  'Season summaries',
];

interface SectionFixtures {
  /** Inspects the top of a screen, then scrolls to each titled section and inspects it. */
  inspectSections(
    device: Device,
    stateName: string,
    titles: string[],
  ): Promise<void>;
}

const test = base.extend<SectionFixtures>({
  inspectSections: ({inspectScreen}, provideFixture) =>
    provideFixture(async (device, stateName, titles) => {
      await expect(device.getText(titles[0]).last()).toBeVisible();
      await inspectScreen(device, stateName);
      for (const title of titles) {
        await device.scrollTo(device.getText(title).last(), 'start');
        await inspectScreen(
          device,
          `${stateName}-${title.toLowerCase().replaceAll(' ', '-')}`,
        );
      }
    }),
});

test.afterEach(({api}) => api.dev.put('/weather', {}));

test('the forecast, Insights and summaries of a busy club', async ({
  api,
  launchDevice,
  inspectScreen,
  inspectSections,
}) => {
  const {owner} = await api.createDemoClub();
  const device = await launchDevice({user: owner});
  await device.getButton(/^Wind /).click();
  await expect(device.getText(/^Your scent drifts/)).toBeVisible();
  await inspectScreen(device, 'conditions');

  await device.getButton('See best bets').click();
  await expect(device.getButton('Show on map')).toBeVisible();
  await inspectScreen(device, 'best-bets');

  await device.closeSheet();
  await device.openTab('Insights');
  await inspectSections(device, 'insights', INSIGHTS_SECTIONS);

  await device.getButton('Season 2026–27').click();
  await expect(device.getSheet('Season')).toBeVisible();
  await inspectScreen(device, 'insights-season-picker');

  await device.closeSheet();
  await device.getButton('By member').click();
  await expect(device.getSheet('By member')).toBeVisible();
  await inspectScreen(device, 'insights-member-picker');

  await device.getButton(/^Dale Walker/).click();
  await inspectSections(device, 'summary-member', [
    'Best slot',
    'Seen per hunt',
  ]);

  await device.getButton('Back').click();
  await device.getButton(/^Pine Ridge\. Morning/).click();
  await inspectSections(device, 'summary-stand', ['By wind', 'Harvests']);
});

test('Insights and summaries of a club with 2 stands and its first logs', async ({
  api,
  launchDevice,
  inspectScreen,
  inspectSections,
}) => {
  const {owner, stands} = await api.createClub();
  const [standId, otherStandId] = stands.map(stand => stand.id);
  const device = await launchDevice({user: owner});
  await device.getPin('Stand 1').click();
  await device.getButton('Summary').click();
  await expect(device.getText('No hunts in 2026–27')).toBeVisible();
  await inspectScreen(device, 'summary-empty');

  await device.getButton('Back').click();
  await device.openTab('Insights');
  await expect(device.getText('Insights start at 3 hunts')).toBeVisible();
  await inspectScreen(device, 'insights-too-few-logs');

  await api.applyOperations(
    owner,
    ['2025-11-01', '2025-11-02', '2025-11-03'].map(date =>
      buildHuntSave({standId, date}),
    ),
  );
  await expect(device.getText('No hunts in 2026–27')).toBeVisible();
  await inspectScreen(device, 'insights-empty-season');

  await api.applyOperations(owner, [buildHuntSave({standId})]);
  await inspectSections(device, 'insights-nothing-seen', ['By wind']);

  await api.applyOperations(owner, [
    buildHuntSave({
      standId,
      date: '2026-11-10',
      sightings: [{count: 5, time: '07:10'}],
      harvestCount: 1,
    }),
    buildHuntSave({standId: otherStandId, slot: 'pm', sightings: [{count: 1}]}),
  ]);
  await api.runJobs();
  await expect(device.getText(/^Best with wind/)).toBeVisible();
  await device.goOffline();
  await device.scrollTo(device.getText('All species').last(), 'start');
  await inspectSections(device, 'insights-2-stands', [
    'By wind',
    'By temperature',
    'By time of day',
  ]);

  // A new epoch restarts the log history, whose second page never arrives.
  const json = {
    ...(await api.fetchChanges(owner)),
    epoch: 'new',
    hasMore: true,
  };
  await suspendRequests(device, '**/changes?*');
  await device.page.route('**/changes?*', route => route.fulfill({json}), {
    times: 2,
  });
  await device.goOnline();
  await device.scrollTo(
    device.getText(/these numbers may change/).last(),
    'start',
  );
  await inspectScreen(device, 'insights-incomplete-history');
});

test('Best bets, Insights and a summary with 150 stands and long names', async ({
  api,
  launchDevice,
  inspectScreen,
  inspectSections,
}) => {
  const device = await launchDevice({user: await createLargeClub(api)});
  await device.getButton(/^Best bets/).click();
  await expect(device.getText('Good wind').first()).toBeVisible();
  await inspectSections(device, 'best-bets-150-stands', ['Stand 5']);

  await device.closeSheet();
  await device.openTab('Insights');
  await inspectSections(device, 'insights-150-stands', INSIGHTS_SECTIONS);

  await device.getButton('More').click();
  await expect(device.getSheet('Species')).toBeVisible();
  await inspectScreen(device, 'insights-species-picker');

  await device.closeSheet();
  await device.getButton('By stand').click();
  await expect(device.getSheet('By stand')).toBeVisible();
  await inspectScreen(device, 'insights-stand-picker');

  await device.closeSheet();
  await device.getButton(/^Granddaddy.*Morning/).click();
  await inspectSections(device, 'summary-long-name', ['Seen by species']);
});

test('the forecast and Best bets without the data that they need', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner, member, stands} = await api.createClub();
  await api.dev.put('/weather', {isUnavailable: true});
  const device = await launchDevice({user: owner});
  await device.getButton(/^Sunrise /).click();
  await expect(device.getText('No forecast yet')).toBeVisible();
  await inspectScreen(device, 'conditions-error');

  await device.getButton('See best bets').click();
  await expect(device.getText(/^Too few hunts to rank/)).toBeVisible();
  await inspectScreen(device, 'best-bets-too-little-data');

  await device.closeSheet();
  await api.createBooking(owner, stands[0].id, {date: TODAY, slot: 'am'});
  await api.createBooking(member, stands[1].id, {date: TODAY, slot: 'am'});
  await expect(device.getPin('Stand 2')).toHaveAttribute(
    'data-status',
    'booked',
  );
  await suspendRequests(device, '**/weather/forecast*');
  await device.restart();
  await device.getButton(/^Sunrise /).click();
  await expect(
    device.getSheet('Morning').getByRole('progressbar'),
  ).toBeVisible();
  await inspectScreen(device, 'conditions-loading');

  await device.getButton('See best bets').click();
  await expect(device.getText('No stand is free')).toBeVisible();
  await inspectScreen(device, 'best-bets-none-free');
});

test('a stored forecast that has aged', async ({
  api,
  launchDevice,
  inspectScreen,
}) => {
  const {owner} = await api.createClub();
  const device = await launchDevice({user: owner});
  await expect(device.getButton(/^Wind /)).toBeVisible();
  await device.waitForImages();
  await api.dev.put('/weather', {isUnavailable: true});
  await api.setClock('2026-11-16T14:00:00-05:00');
  await device.restart();
  await expect(device.getButton(/2 days old$/)).toBeVisible();
  await inspectScreen(device, 'map-stale-forecast');

  await device.goOffline();
  await device.getButton(/^Wind /).click();
  await device.getButton('Refresh').click();
  await expect(device.getButton('Refresh')).toBeEnabled();
  await inspectScreen(device, 'conditions-offline');

  await api.setClock('2026-12-14T14:00:00-05:00');
  await device.goOnline();
  await expect(
    device.getText("The forecast doesn't reach this far"),
  ).toBeVisible();
  await inspectScreen(device, 'conditions-beyond-forecast');
});
