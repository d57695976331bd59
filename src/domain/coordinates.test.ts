import {formatCoordinates, parseCoordinates} from './coordinates';

test.each([
  '37.9975, -78.9375',
  '  37.9975,-78.9375\n',
  '37.9975\t-78.9375',
  '(37.9975, −78.9375)',
  '+37.9975; - 78.9375',
  '37,9975 -78,9375',
  '37,9975, -78,9375',
  'Lat: 37.9975 Long: -78.9375',
  '37.9975° N, 78.9375° W',
  '37.9975n 78.9375w',
  '37.9975 N, -78.9375 W',
  '78.9375 W 37.9975 N',
  'N37 59.850 W078 56.250',
  `37°59'51.0"N 78°56'15.0"W`,
  '37°59’51” N, 78°56’15” W',
  '37 59 51, -78 56 15',
  'geo:37.9975,-78.9375',
  'https://maps.example/maps/@37.9975,-78.9375,17z',
  'https://maps.example/?ll=37.9975%2C-78.9375&q=Pin',
  'https://maps.example/place/Pond/@37.1,-78.1,17z/data=!3d37.9975!4d-78.9375',
])('parseCoordinates reads %j', text => {
  expect(parseCoordinates(text)).toEqual({lat: 37.9975, lng: -78.9375});
});

test('parseCoordinates keeps the sign of an angle with zero degrees', () => {
  expect(parseCoordinates('51 30, -0 30')).toEqual({lat: 51.5, lng: -0.5});
});

test.each([
  '',
  '37.9975',
  '37,9975',
  'by the creek',
  'Gate 2, road 14',
  '91, -78',
  '37, -181',
  '37 61 N 78 10 W',
  '37.5 N 78.5 S',
  '37.5, -78.5, 120',
  '37.5, 38.5, 37.6, 38.6',
  '17S 681112 4207500',
])('parseCoordinates rejects %j', text => {
  expect(parseCoordinates(text)).toBeNull();
});

test('formatCoordinates writes six decimals', () => {
  expect(formatCoordinates({lat: 37.9975, lng: -78.93751234})).toBe(
    '37.997500, -78.937512',
  );
});
