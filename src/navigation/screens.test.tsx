/** Runs once for iOS and once for Android. */

import {screen} from '@testing-library/react-native';
import {
  buildBooking,
  buildCheckIn,
  buildHarvest,
  buildHuntLog,
  buildPhoto,
  buildSighting,
  buildUser,
  OTHER_STAND_ID,
  OTHER_USER_ID,
  STAND_ID,
} from '../../test/builders';
import {enableNativeStyles} from '../../test/nativeStyles';
import {
  createDevice,
  createSignedInDevice,
  renderApp,
} from '../../test/renderApp';
import {
  navigateTo,
  openScreen,
  openTab,
  pressButton,
} from '../../test/userActions';
import {startSession} from '../store/sessionStore';
import type {StackParams} from './stack';

type SignedInScreenName = Exclude<
  keyof StackParams,
  'SignIn' | 'SignInCode' | 'DisplayName' | 'ClubSwitch'
>;

const PHOTO = buildPhoto();
const LOG = buildHuntLog({
  sightings: [buildSighting()],
  harvests: [buildHarvest()],
  photos: [PHOTO],
});

/** The type check fails until a new screen has an entry. */
const SIGNED_IN_SCREENS: {
  [Name in SignedInScreenName]: [text: string, params?: StackParams[Name]];
} = {
  Account: ['Night mode'],
  AccountDeletion: ['Delete my data'],
  ActiveCheckIns: ["Who's out"],
  BoundaryEditor: ['Boundary'],
  CheckIn: ['Change'],
  ClubPicker: ['Your clubs'],
  ClubSettings: ['Club settings'],
  CreateClub: ['New club'],
  DeleteClub: ["This can't be undone"],
  DisplayNameEditor: ['Your name'],
  Export: ['Season records'],
  Import: ['Bring your stands with you'],
  Invite: ['Invite', {token: 'a'.repeat(22)}],
  LogDetail: ['Hunt log', {logId: LOG.id}],
  LogEditor: ['Sightings', {logId: LOG.id}],
  Members: ['Members'],
  Notifications: ['Notifications'],
  OfflineMap: ['Offline map'],
  PhotoViewer: ['Photo 1 of 2', {photos: [PHOTO, buildPhoto()], index: 0}],
  SeasonSummary: ['Seen by species', {standId: STAND_ID}],
  StandEditor: ['Good winds', {standId: STAND_ID}],
  Stands: ['Stands'],
  Tabs: ['Last hunts', {screen: 'Map', params: {standId: STAND_ID}}],
  Unlock: ['Unlock club'],
};

let consoleError: jest.SpyInstance;

enableNativeStyles();

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => consoleError.mockRestore());

async function renderClub() {
  renderApp(
    await createSignedInDevice({
      bookings: [buildBooking()],
      checkIns: [
        buildCheckIn({userId: OTHER_USER_ID, standId: OTHER_STAND_ID}),
      ],
      logs: [LOG, buildHuntLog(), buildHuntLog({standId: OTHER_STAND_ID})],
    }),
  );
}

async function expectRendered(text: string) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
}

test('SignIn renders', async () => {
  renderApp(createDevice());

  await expectRendered('Send me a code');
});

test('SignInCode renders', async () => {
  renderApp(createDevice());
  await screen.findByText('Send me a code');

  await navigateTo('SignInCode', {email: 'sam@example.com'});

  await expectRendered('Check your inbox');
});

test('DisplayName renders', async () => {
  const device = createDevice();
  await startSession(device.adapters, {
    token: 'token-1',
    user: buildUser({displayName: null}),
  });

  renderApp(device);

  await expectRendered('What do you go by?');
});

test.each([
  ['Map', 'Yours this morning'],
  ['Bookings', 'Club board'],
  ['Logs', 'November 2026'],
  ['Insights', 'Seen per hunt'],
  ['Club', 'In the club'],
])('the %s tab renders', async (name, text) => {
  await renderClub();

  await openTab(name);

  await expectRendered(text);
});

test.each(Object.keys(SIGNED_IN_SCREENS) as SignedInScreenName[])(
  '%s renders',
  async name => {
    const [text, params] = SIGNED_IN_SCREENS[name];
    await renderClub();

    await openScreen(name, params);

    await expectRendered(text);
  },
);

test("class names resolve to the night theme's font, size and colour", async () => {
  await renderClub();

  await pressButton('Turn night mode on');

  expect(screen.getByText('Creek Lease')).toHaveStyle({
    color: 'rgba(255, 107, 94, 1)',
    fontFamily: 'Poppins-SemiBold',
    fontSize: 16,
    lineHeight: 22,
  });
});
