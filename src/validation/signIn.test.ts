import {extractCode} from './signIn';

test.each([
  ['482', '482'],
  [' 482 913\n', '482913'],
  ['482-913', '482913'],
  ['4829137', '482913'],
  ['5:12 AM Your Standboard sign-in code is 482913. For 10 minutes.', '482913'],
  ['code', ''],
])('extractCode(%j) returns %j', (text, expectedCode) => {
  expect(extractCode(text)).toBe(expectedCode);
});
