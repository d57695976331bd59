import {Settings} from 'luxon';
import {formatPickerValue, parsePickerValue} from './pickerValue';

describe.each(['America/New_York', 'America/Havana', 'Pacific/Auckland'])(
  'on a device in %s',
  zone => {
    beforeEach(() => {
      Settings.defaultZone = zone;
      // On this date New York skips 02:00 to 03:00, and Havana skips 00:00 to 01:00.
      Settings.now = () => Date.parse('2027-03-14T15:00Z');
    });

    test.each([
      ['date', '2027-03-14'],
      ['time', '00:00'],
      ['time', '02:30'],
      ['time', '23:59'],
    ] as const)('the %s %s is unchanged by a round trip', (mode, value) => {
      expect(formatPickerValue(mode, parsePickerValue(mode, value))).toBe(
        value,
      );
    });
  },
);
