import {parseInviteToken} from './invites';

const TOKEN = 'Zk3_a9-QwErTy0123456x-';

test.each([
  `https://club.example.com/join/${TOKEN}`,
  `https://club.example.com/api/join/${TOKEN}/?utm_source=sms`,
  `standboard://join/${TOKEN}`,
  `Join Creek Lease on Standboard: https://club.example.com/join/${TOKEN}.\nSee you there`,
  ` ${TOKEN}\n`,
])('parses the token in %j', text => {
  expect(parseInviteToken(text)).toBe(TOKEN);
});

test.each([
  '',
  'Creek Lease',
  'https://club.example.com/',
  'standboard://join/',
])('finds no token in %j', text => {
  expect(parseInviteToken(text)).toBeNull();
});
