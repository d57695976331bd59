import {buildWeather} from '../../test/logBuilders';
import {resolveWeather, selectSourceWeather} from './weather';

const EDITED_WEATHER = buildWeather({tempC: 10, editedFields: ['tempC']});

describe('resolveWeather', () => {
  test('keeps the stored weather when a save has none', () => {
    expect(resolveWeather(null, EDITED_WEATHER, false)).toEqual(EDITED_WEATHER);
  });

  test.each([null, buildWeather()])(
    'drops unrefreshed weather when the stand or start changes',
    incoming => {
      expect(resolveWeather(incoming, buildWeather(), true)).toBeNull();
    },
  );

  test('keeps only the edits when the stand or start changes', () => {
    expect(resolveWeather(null, EDITED_WEATHER, true)).toEqual({
      tempC: 10,
      editedFields: ['tempC'],
    });
  });

  test('applies stored edits to refreshed weather that lacks them', () => {
    expect(
      resolveWeather(buildWeather({symbol: 'fog'}), EDITED_WEATHER, true),
    ).toEqual({...EDITED_WEATHER, symbol: 'fog'});
  });
});

test('an approximation does not replace stored weather', () => {
  const approximation = buildWeather({tempC: 30, approximate: true});

  expect(selectSourceWeather(buildWeather(), approximation)?.tempC).toBe(3.3);
});
