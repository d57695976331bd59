import {buildMapPin} from '../../test/mapBuilders';
import {computePinDetails, getPinPriority} from './pinLayout';

function buildMetrics(x: number, y: number) {
  return {x, y, labelWidth: 80, labelHeight: 18, isHideable: true};
}

test.each([
  ['labels pins that are far apart', 100, 0, ['label', 'label']],
  ['hides the later of two overlapping labels', 60, 0, ['label', 'disc']],
  ['hides a label that would cover a disc', 0, 45, ['disc', 'label']],
  [
    'shrinks the later of two overlapping discs to a dot',
    20,
    0,
    ['label', 'dot'],
  ],
])('computePinDetails %s', (_, x, y, expected) => {
  expect(computePinDetails([buildMetrics(0, 0), buildMetrics(x, y)])).toEqual(
    expected,
  );
});

test('with over 20 covered discs, only pins that are not hideable keep theirs', () => {
  const pins = Array.from({length: 22}, () => buildMetrics(0, 0));

  const details = computePinDetails([
    {...buildMetrics(200, 0), isHideable: false},
    buildMetrics(100, 0),
    ...pins,
  ]);

  expect(details.slice(0, 3)).toEqual(['label', 'dot', 'dot']);
});

test('among over 150 pins, hides the covered dots that are hideable', () => {
  const fixedPin = {...buildMetrics(0, 0), isHideable: false};
  const pins = Array.from({length: 150}, () => buildMetrics(100, 0));

  const details = computePinDetails([fixedPin, fixedPin, ...pins]);

  expect(details.slice(0, 4)).toEqual(['label', 'dot', 'dot', 'hidden']);
});

test('a stand that may be occupied outranks my booking', () => {
  expect(getPinPriority(buildMapPin({mayBeOccupied: true}))).toBeGreaterThan(
    getPinPriority(buildMapPin({status: 'mine'})),
  );
});
