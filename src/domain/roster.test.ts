import {buildHuntLog, buildMember, NOW} from '../../test/builders';
import {buildRoster, listRosterMembers, searchRoster} from './roster';

const MEMBERS = listRosterMembers([
  buildMember({userId: 'ray', displayName: 'Ray'}),
  buildMember({userId: 'former', displayName: null, removedAt: NOW}),
  buildMember({userId: 'emile', displayName: 'Émile'}),
  buildMember({userId: 'walt', displayName: 'Walt', role: 'admin'}),
  buildMember({userId: 'zed', displayName: 'Zed', role: 'owner'}),
  buildMember({userId: 'al', displayName: 'al'}),
]);

test('orders the active members by role and then by name', () => {
  expect(MEMBERS.map(member => member.name)).toEqual([
    'Zed',
    'Walt',
    'al',
    'Émile',
    'Ray',
  ]);
});

test("counts each member's logs", () => {
  const logs = ['zed', 'ray', 'zed', 'former'].map(userId =>
    buildHuntLog({userId}),
  );

  const roster = buildRoster(MEMBERS, logs, []);

  expect(roster.map(entry => entry.huntCount)).toEqual([2, 0, 0, 0, 1]);
});

test('has no hunt count until the logs are loaded', () => {
  expect(buildRoster(MEMBERS, null, [])[0].huntCount).toBeNull();
});

test('a search ignores case, diacritics and surrounding spaces', () => {
  const matches = searchRoster(buildRoster(MEMBERS, [], []), ' EMI ');

  expect(matches.map(entry => entry.name)).toEqual(['Émile']);
});
