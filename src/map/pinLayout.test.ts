import type {MapPin} from './messages';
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

test('among over 150 pins, hides the covered dots that are hideable', () => {
  const pins = Array.from({length: 150}, () => buildMetrics(0, 0));

  const details = computePinDetails([
    ...pins,
    buildMetrics(0, -25),
    {...buildMetrics(0, 0), isHideable: false},
  ]);

  expect(details.slice(-3)).toEqual(['hidden', 'dot', 'dot']);
});

test('a stand that may be occupied outranks my booking', () => {
  const pin: MapPin = {
    id: '1',
    lat: 0,
    lng: 0,
    label: 'Oak',
    accessibilityLabel: 'Oak',
    status: 'free',
  };

  expect(getPinPriority({...pin, mayBeOccupied: true})).toBeGreaterThan(
    getPinPriority({...pin, status: 'mine'}),
  );
});
