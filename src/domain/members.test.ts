import {abbreviateName, getInitials} from './members';

test.each([
  ['Dale Walker', 'DW'],
  ['mary  jo émery', 'MÉ'],
  ['Buck', 'B'],
  ['🦌 Hunter', '🦌H'],
])('the initials of %s are %s', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['Dale Walker', 'Dale W.'],
  ['Buck', 'Buck'],
])('%s is abbreviated to %s', (name, expectedName) => {
  expect(abbreviateName(name)).toBe(expectedName);
});
