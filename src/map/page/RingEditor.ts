import * as L from 'leaflet';
import type {Coordinates} from '../../domain/records';
import type {RingEdit} from '../../domain/ringDraft';
import type {EditableRing} from '../messages';
import {convertToCoordinates, sendEvent} from './bridge';
import {createButtonMarker, createElement, createImageMarker} from './markers';
import {createOutline, type Outline} from './overlays';

// Screen distances, in points. Zooming in reveals the handles that these limits omit.
const MIN_HANDLE_SPACING = 22;
const MIN_EDGE_LENGTH_FOR_MIDPOINT = 96;
const HANDLE_PANE = 'tooltipPane';

function sendEdit(edit: RingEdit): void {
  sendEvent({type: 'ringEdit', edit});
}

/** Draws a ring with a handle on each vertex and edge. The app owns the ring and applies the edits. */
export class RingEditor {
  private readonly layers = L.layerGroup();
  private ring: EditableRing | null = null;
  private outline: Outline = [];

  constructor(private readonly map: L.Map) {
    this.layers.addTo(map);
    map.on('moveend', () => this.setRing(this.ring));
  }

  setRing(ring: EditableRing | null): void {
    this.ring = ring;
    this.layers.clearLayers();
    if (!ring) {
      return;
    }
    // Two quick taps place two vertices.
    this.map.doubleClickZoom.disable();
    this.outline = createOutline(ring.vertices, ring.isClosed);
    this.outline.forEach(path => path.addTo(this.layers));
    this.addVertexHandles(ring);
    if (ring.isClosed) {
      this.addMidpointHandles(ring);
    }
    if (ring.crossing) {
      const element = createElement('crossing');
      element.setAttribute('aria-label', ring.labels.crossing);
      createImageMarker(ring.crossing, element, {pane: 'popupPane'}).addTo(
        this.layers,
      );
    }
  }

  private addVertexHandles(ring: EditableRing): void {
    const viewBounds = this.map.getPixelBounds();
    let previousPoint: L.Point | undefined;
    ring.vertices.forEach((vertex, index) => {
      const point = this.map.project(vertex);
      const isSelected = index === ring.selectedIndex;
      const isOverlapping =
        previousPoint && point.distanceTo(previousPoint) < MIN_HANDLE_SPACING;
      if (!isSelected && (isOverlapping || !viewBounds.contains(point))) {
        return;
      }
      previousPoint = point;
      const element = createElement('vertex');
      element.setAttribute('aria-label', `${ring.labels.vertex} ${index + 1}`);
      element.dataset.highlighted = String(
        ring.isClosed ? isSelected : index === 0,
      );
      const handle = this.addHandle(vertex, element, {
        type: 'pressVertex',
        index,
      });
      this.trackDrag(handle, ring.vertices, 'moveVertex', index);
    });
  }

  private addMidpointHandles({vertices, labels}: EditableRing): void {
    const viewBounds = this.map.getPixelBounds();
    vertices.forEach((vertex, startIndex) => {
      const index = startIndex + 1;
      const start = this.map.project(vertex);
      const end = this.map.project(vertices[index % vertices.length]);
      const midpoint = start.add(end).divideBy(2);
      if (
        start.distanceTo(end) < MIN_EDGE_LENGTH_FOR_MIDPOINT ||
        !viewBounds.contains(midpoint)
      ) {
        return;
      }
      const position = convertToCoordinates(this.map.unproject(midpoint));
      const element = createElement('midpoint');
      element.setAttribute('aria-label', labels.midpoint);
      const handle = this.addHandle(position, element, {
        type: 'insertVertex',
        index,
        position,
      });
      this.trackDrag(handle, vertices, 'insertVertex', index);
    });
  }

  private addHandle(
    position: Coordinates,
    element: HTMLElement,
    pressEdit: RingEdit,
  ): L.Marker {
    const options = {draggable: true, pane: HANDLE_PANE};
    return createButtonMarker(
      position,
      element,
      () => sendEdit(pressEdit),
      options,
    ).addTo(this.layers);
  }

  /** Previews the outline while `handle` is dragged, and reports the edit on release. */
  private trackDrag(
    handle: L.Marker,
    vertices: Coordinates[],
    type: 'moveVertex' | 'insertVertex',
    index: number,
  ): void {
    handle.on('drag', () => {
      const preview = [...vertices];
      preview.splice(index, type === 'moveVertex' ? 1 : 0, handle.getLatLng());
      this.outline.forEach(path => path.setLatLngs(preview));
    });
    handle.on('dragend', () =>
      sendEdit({
        type,
        index,
        position: convertToCoordinates(handle.getLatLng()),
      }),
    );
  }
}
