import {groupBySpecies, suggestSpecies} from './species';

test('groups spellings under the most frequent one, largest group first', () => {
  const entries = ['Hog', ' mule  DEER ', 'Mule deer', 'Mule deer'].map(
    species => ({species}),
  );

  const groups = groupBySpecies(entries);

  expect(groups.map(group => [group.name, group.entries.length])).toEqual([
    ['Mule deer', 3],
    ['Hog', 1],
  ]);
});

test.each([
  ['tur', ['Turkey']],
  ['turkey ', ['Whitetail', 'Turkey']],
  ['Nilgai', ['Nilgai']],
])('the text "%s" suggests %j', (text, expectedNames) => {
  expect(suggestSpecies(['Whitetail', 'Turkey', 'turkey'], text)).toEqual(
    expectedNames,
  );
});
