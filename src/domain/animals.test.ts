import {buildSighting} from '../../test/builders';
import {listUsualAnimals, tallyAnimal} from './animals';

test("the usual animals are the most frequent, then the defaults in the club's spelling", () => {
  const sightings = [
    buildSighting({species: 'Deer'}),
    buildSighting({species: 'Turkey', sex: 'male'}),
    buildSighting({species: 'turkey'}),
  ];

  expect(
    listUsualAnimals(sightings, [
      buildSighting(),
      buildSighting({sex: 'male'}),
    ]),
  ).toEqual([
    {species: 'Turkey', sex: 'unknown'},
    {species: 'Deer', sex: 'female'},
    {species: 'Deer', sex: 'male'},
  ]);
});

test('tallies share a row only within one minute', () => {
  const tallies = ['07:05', '07:05', '07:06'].map(time =>
    buildSighting({time}),
  );

  expect(tallies.reduce(tallyAnimal, [])).toMatchObject([
    {time: '07:05', count: 2},
    {time: '07:06', count: 1},
  ]);
});

test("a tally past 100 rows joins the animal's latest row", () => {
  const fullList = Array.from({length: 100}, () => buildSighting());

  const sightings = tallyAnimal(fullList, buildSighting({time: '07:05'}));

  expect(sightings.slice(99)).toMatchObject([{count: 2}]);
});
