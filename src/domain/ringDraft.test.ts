import type {Coordinates} from './records';
import {createRingDraft, reduceRingDraft, type RingAction} from './ringDraft';

const A = {lat: 0, lng: 0};
const B = {lat: 0, lng: 1};
const C = {lat: 1, lng: 1};
const D = {lat: 1, lng: 0};

function applyActions(ring: Coordinates[], ...actions: RingAction[]) {
  return actions.reduce(reduceRingDraft, createRingDraft(ring));
}

function buildMapPresses(...positions: Coordinates[]): RingAction[] {
  return positions.map(position => ({type: 'pressMap', position}));
}

test('opens an imported ring closed, without its repeated vertices', () => {
  expect(createRingDraft([A, B, B, C, A])).toMatchObject({
    vertices: [A, B, C],
    isClosed: true,
  });
});

test('closes the ring when its first vertex is pressed', () => {
  const draft = applyActions([], ...buildMapPresses(A, B, C), {
    type: 'pressVertex',
    index: 0,
  });

  expect(draft).toMatchObject({vertices: [A, B, C], isClosed: true});
});

test('does not close a ring of two vertices', () => {
  const draft = applyActions([], ...buildMapPresses(A, B), {type: 'closeRing'});

  expect(draft.isClosed).toBe(false);
});

test('a press on the map clears the selection of a closed ring and adds no vertex', () => {
  const draft = applyActions(
    [A, B, C],
    {type: 'pressVertex', index: 1},
    ...buildMapPresses(D),
  );

  expect(draft).toMatchObject({vertices: [A, B, C], selectedIndex: null});
});

test.each([
  ['moveVertex', [A, D, C]],
  ['insertVertex', [A, D, B, C]],
] as const)('applies %s at its index', (type, expectedVertices) => {
  const draft = applyActions([A, B, C], {type, index: 1, position: D});

  expect(draft.vertices).toEqual(expectedVertices);
});

test('reopens a triangle when a vertex is removed', () => {
  const draft = applyActions(
    [A, B, C],
    {type: 'pressVertex', index: 1},
    {type: 'removeSelectedVertex'},
  );

  expect(draft).toMatchObject({vertices: [A, C], isClosed: false});
});

test('undoes the closing and then the last vertex', () => {
  const draft = applyActions(
    [],
    ...buildMapPresses(A, B, C),
    {type: 'closeRing'},
    {type: 'undo'},
    {type: 'undo'},
  );

  expect(draft).toMatchObject({vertices: [A, B], isClosed: false});
});

test('undo restores a cleared ring', () => {
  const draft = applyActions([A, B, C], {type: 'clearRing'}, {type: 'undo'});

  expect(draft).toEqual({
    vertices: [A, B, C],
    isClosed: true,
    selectedIndex: null,
    undoStack: [],
  });
});
