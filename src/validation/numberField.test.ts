import '../i18n';
import {buildOptionalNumberField} from './numberField';

const field = buildOptionalNumberField({min: -40, max: 1200});

test.each([
  [' 72.5 ', 72.5],
  ['72,5', 72.5],
  ['1,013.2', 1013.2],
  ['0,125', 0.125],
  ['72,125', 72.125],
  ['−4', -4],
  [' ', null],
])('parses %p as %p', (text, expectedValue) => {
  expect(field.parse(text)).toBe(expectedValue);
});

test.each([
  [{min: 0, max: 2000}, 1],
  [{min: 300, max: 2000}, 1000],
  [{min: 0, max: 2000, isInteger: true}, 1000],
  [{min: 0, max: 2000, prefersThousands: true}, 1000],
])('parses "1,000" in the range %j as %d', (range, expectedValue) => {
  expect(buildOptionalNumberField(range).parse('1,000')).toBe(expectedValue);
});

test.each(['abc', '1e2', '1.2.3', '-41', '1201'])(
  'refuses %p and names the range',
  text => {
    expect(field.safeParse(text).error?.issues[0].message).toBe(
      'Enter a number from -40 to 1,200.',
    );
  },
);
