import {Platform} from 'react-native';
import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
} from 'react-native-notify-kit';
import '../../i18n';
import {reminderScheduler} from './reminderScheduler';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const requestPermission = notifee.requestPermission as jest.Mock;
const createTrigger = notifee.createTriggerNotification as jest.Mock;
const REMINDER = {
  id: 'check-in-1',
  fireAtMs: 900_000,
  title: 'Still out?',
  body: 'Oak & <Pine>',
  data: {standId: null},
};

beforeEach(() => {
  jest.useFakeTimers({now: 100_000}).clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.AUTHORIZED,
  });
});

test('schedules the reminder under its id', async () => {
  expect(await reminderScheduler.scheduleReminder(REMINDER)).toBe(true);
  expect(createTrigger.mock.lastCall).toMatchObject([
    {
      id: 'check-in-1',
      title: 'Still out?',
      body: 'Oak & <Pine>',
      data: {reminderJson: '{"standId":null}'},
    },
    {timestamp: 900_000},
  ]);
});

test('moves a reminder that is already due into the future', async () => {
  await reminderScheduler.scheduleReminder({...REMINDER, fireAtMs: 40_000});

  expect(createTrigger.mock.lastCall[1].timestamp).toBe(102_000);
});

test('escapes HTML on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await reminderScheduler.scheduleReminder(REMINDER);

  expect(createTrigger.mock.lastCall[0].body).toBe('Oak &amp; &lt;Pine>');
});

test('schedules nothing after a denial', async () => {
  requestPermission.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.DENIED,
  });

  expect(await reminderScheduler.scheduleReminder(REMINDER)).toBe(false);
  expect(createTrigger).not.toHaveBeenCalled();
});

test.each([
  [
    'granted',
    AuthorizationStatus.AUTHORIZED,
    AndroidNotificationSetting.ENABLED,
  ],
  [
    'inexact',
    AuthorizationStatus.AUTHORIZED,
    AndroidNotificationSetting.DISABLED,
  ],
  ['denied', AuthorizationStatus.DENIED, AndroidNotificationSetting.DISABLED],
])(
  'reports permission=%s without a prompt',
  async (expected, authorizationStatus, alarm) => {
    (notifee.getNotificationSettings as jest.Mock).mockResolvedValue({
      authorizationStatus,
      android: {alarm},
    });

    expect(await reminderScheduler.getPermission()).toBe(expected);
    expect(requestPermission).not.toHaveBeenCalled();
  },
);
