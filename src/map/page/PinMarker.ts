import type * as L from 'leaflet';
import type {MapPin} from '../messages';
import {getPinPriority, type PinDetail} from '../pinLayout';
import {convertToCoordinates, sendEvent} from './bridge';
import {createButtonMarker, createElement, createImageMarker} from './markers';

// Leaflet stacks markers by their y coordinate, so one step must exceed the height of the view.
const Z_INDEX_STEP = 10_000;

/** The DOM of one pin. Its appearance follows from its data attributes, in pins.css. */
export class PinMarker {
  readonly marker: L.Marker;
  private readonly element = createElement('pin');
  private readonly disc = createElement('pin-disc', this.element);
  private readonly label = createElement('pin-label', this.element);

  constructor(public pin: MapPin) {
    const onPress = (): void => sendEvent({type: 'pinPress', id: pin.id});
    this.marker = pin.isInert
      ? createImageMarker(pin, this.element)
      : createButtonMarker(pin, this.element, onPress, {
          draggable: pin.isDraggable,
          autoPan: true,
        });
    this.marker.on('dragend', () =>
      sendEvent({
        type: 'pinDrag',
        position: convertToCoordinates(this.marker.getLatLng()),
      }),
    );
    this.renderPin();
  }

  setPin(pin: MapPin): void {
    if (JSON.stringify(pin) !== JSON.stringify(this.pin)) {
      this.pin = pin;
      this.renderPin();
    }
  }

  setDetail(detail: PinDetail): void {
    if (this.element.dataset.detail !== detail) {
      this.element.dataset.detail = detail;
    }
    const zIndexOffset =
      detail === 'dot' ? 0 : (getPinPriority(this.pin) + 1) * Z_INDEX_STEP;
    if (this.marker.options.zIndexOffset !== zIndexOffset) {
      this.marker.setZIndexOffset(zIndexOffset);
    }
  }

  private renderPin(): void {
    const {pin} = this;
    this.marker.setLatLng(pin);
    this.element.setAttribute('aria-label', pin.accessibilityLabel);
    Object.assign(this.element.dataset, {
      status: pin.status,
      pending: Boolean(pin.isPending),
      pulsing: Boolean(pin.isPulsing),
      occupied: Boolean(pin.mayBeOccupied),
      selected: Boolean(pin.isSelected),
      muted: Boolean(pin.isMuted),
      draggable: Boolean(pin.isDraggable),
    });
    this.disc.textContent = pin.status === 'booked' ? (pin.initials ?? '') : '';
    this.label.textContent = pin.label;
  }
}
