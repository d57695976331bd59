import '.';
import {convertToStoredUnits} from '../domain/units';
import {formatQuantity} from './units';

test.each([
  ['temperature', 3.3, '38°F', '3°C'],
  ['temperature', -0.2, '32°F', '0°C'],
  ['windSpeed', 3.1, '7 mph', '11 km/h'],
  ['pressure', 1019.3, '30.10 in', '1019 hPa'],
  ['weight', 45.359237, '100 lb', '45.36 kg'],
] as const)('formats %s=%d', (quantity, value, imperial, metric) => {
  expect(formatQuantity(quantity, value, 'imperial')).toBe(imperial);
  expect(formatQuantity(quantity, value, 'metric')).toBe(metric);
});

test.each([165, 21.25, 0.5])(
  'a weight of %d lb reads back the same',
  pounds => {
    const weightKg = convertToStoredUnits('weight', pounds, 'imperial');

    expect(formatQuantity('weight', weightKg, 'imperial')).toBe(`${pounds} lb`);
  },
);
