import '../i18n';
import {formatQuantity} from '../i18n/units';
import {buildHarvestSchema, sightingSchema} from './animal';

const ANIMAL = {species: 'Whitetail', sex: 'male', time: null};

test.each([
  ['species', ' ', 'Pick or type a species.'],
  ['species', 'x'.repeat(61), 'Use 60 characters or fewer.'],
  ['note', 'x'.repeat(201), 'Use 200 characters or fewer.'],
  ['count', '0', 'Enter a whole number from 1 to 9,999.'],
  ['count', '10000', 'Enter a whole number from 1 to 9,999.'],
])(
  'an invalid %s of a sighting names its rule',
  (field, text, expectedMessage) => {
    const {error} = sightingSchema.safeParse({
      ...ANIMAL,
      count: '1',
      note: '',
      [field]: text,
    });

    expect(error?.issues).toMatchObject([
      {path: [field], message: expectedMessage},
    ]);
  },
);

test.each(['0.25', '21.5', '165', '4400'])(
  'a weight of %s lb reads back the same',
  weight => {
    const {weightKg} = buildHarvestSchema('imperial').parse({
      ...ANIMAL,
      points: '',
      weight,
    });

    expect(formatQuantity('weight', weightKg!, 'imperial')).toBe(
      `${weight} lb`,
    );
  },
);

test('a harvest can have points without a weight', () => {
  const harvest = buildHarvestSchema('metric').parse({
    ...ANIMAL,
    points: '8',
    weight: '',
  });

  expect(harvest).toMatchObject({points: 8, weightKg: null});
});
