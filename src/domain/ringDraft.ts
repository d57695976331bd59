import {MIN_VERTEX_COUNT, normalizeRing} from './geometry';
import type {Coordinates} from './records';

interface RingShape {
  vertices: Coordinates[];
  isClosed: boolean;
}

/** A ring that is being edited. */
export interface RingDraft extends RingShape {
  selectedIndex: number | null;
  undoStack: RingShape[];
}

/** An action on one of the ring's handles. */
export type RingEdit =
  | {type: 'pressVertex'; index: number}
  | {type: 'moveVertex' | 'insertVertex'; index: number; position: Coordinates};

export type RingAction =
  | RingEdit
  | {type: 'pressMap'; position: Coordinates}
  | {type: 'closeRing' | 'removeSelectedVertex' | 'clearRing' | 'undo'};

export function createRingDraft(ring: Coordinates[]): RingDraft {
  const vertices = normalizeRing(ring);
  return {
    vertices,
    isClosed: vertices.length >= MIN_VERTEX_COUNT,
    selectedIndex: null,
    undoStack: [],
  };
}

function changeShape(
  {vertices, isClosed, undoStack}: RingDraft,
  changes: Partial<RingShape>,
): RingDraft {
  const shape = {vertices, isClosed, ...changes};
  return {
    vertices: shape.vertices,
    isClosed: shape.isClosed && shape.vertices.length >= MIN_VERTEX_COUNT,
    selectedIndex: null,
    undoStack: [...undoStack, {vertices, isClosed}],
  };
}

function spliceVertices(
  draft: RingDraft,
  index: number,
  removedCount: number,
  ...insertedVertices: Coordinates[]
): RingDraft {
  const vertices = [...draft.vertices];
  vertices.splice(index, removedCount, ...insertedVertices);
  return changeShape(draft, {vertices});
}

function closeRing(draft: RingDraft): RingDraft {
  return draft.vertices.length >= MIN_VERTEX_COUNT
    ? changeShape(draft, {isClosed: true})
    : draft;
}

function pressVertex(draft: RingDraft, index: number): RingDraft {
  if (draft.isClosed) {
    return {
      ...draft,
      selectedIndex: index === draft.selectedIndex ? null : index,
    };
  }
  return index === 0 ? closeRing(draft) : draft;
}

export function reduceRingDraft(
  draft: RingDraft,
  action: RingAction,
): RingDraft {
  const {vertices, isClosed, selectedIndex, undoStack} = draft;
  switch (action.type) {
    case 'pressMap':
      return isClosed
        ? {...draft, selectedIndex: null}
        : spliceVertices(draft, vertices.length, 0, action.position);
    case 'pressVertex':
      return pressVertex(draft, action.index);
    case 'moveVertex':
      return spliceVertices(draft, action.index, 1, action.position);
    case 'insertVertex':
      return spliceVertices(draft, action.index, 0, action.position);
    case 'removeSelectedVertex':
      return selectedIndex === null
        ? draft
        : spliceVertices(draft, selectedIndex, 1);
    case 'closeRing':
      return closeRing(draft);
    case 'clearRing':
      return changeShape(draft, {vertices: []});
    case 'undo':
      return {
        ...draft,
        ...undoStack[undoStack.length - 1],
        selectedIndex: null,
        undoStack: undoStack.slice(0, -1),
      };
  }
}
