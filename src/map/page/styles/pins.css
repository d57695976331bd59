.pin[data-status='free'] {
  --fill: #15803d;
  --glyph: url('./stand.svg');
}

.pin[data-status='booked'] {
  --fill: #d92d2c;
}

.pin[data-status='mine'] {
  --fill: #1f6feb;
}

.pin[data-muted='true'] {
  --fill: #5d5f66;
}

.pin[data-draggable='true'] {
  --fill: #e2620e;
}

.pin-disc {
  position: absolute;
  inset: 6px;
  z-index: 1;
  border: 2px solid var(--outline);
  border-radius: 50%;
  background: var(--fill) center / 20px no-repeat;
  box-shadow: 0 2px 5px rgb(0 0 0 / 45%);
  color: #fff;
  font-size: 13px;
  line-height: 32px;
  text-align: center;
  white-space: nowrap;
  transition:
    background-color 250ms,
    transform 200ms;
}

.pin-disc:empty {
  background-image: var(--glyph, url('./person.svg'));
}

[data-theme='night'] .pin-disc {
  filter: brightness(0.8);
}

.pin[data-pending='true'] .pin-disc {
  border-style: dashed;
}

.pin[data-muted='true'] .pin-disc {
  transform: scale(0.8);
}

.pin[data-selected='true'] .pin-disc,
.pin[data-draggable='true'] .pin-disc {
  box-shadow:
    0 0 0 1.5px var(--outline),
    0 4px 10px rgb(0 0 0 / 55%);
  transform: scale(1.1);
}

.pin-label {
  position: absolute;
  top: 46px;
  left: 50%;
  z-index: 1;
  box-sizing: border-box;
  max-width: 13em;
  padding: 0 0.65em;
  overflow: hidden;
  border-radius: 9px;
  background: var(--label-ground);
  color: var(--label);
  font-size: var(--label-size);
  line-height: 1.5;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}

.pin-label:empty,
.pin:not([data-detail='label']) .pin-label {
  display: none;
}

.marker > .pin[data-detail='dot'] {
  inset: 12px;
}

.pin[data-detail='dot'] .pin-disc {
  border-width: 1px;
  background-image: none;
  box-shadow: none;
  font-size: 0;
}

.pin[data-pulsing='true']::before {
  content: '';
  position: absolute;
  inset: 1px;
  border-radius: 50%;
  background: rgb(var(--halo) / 50%);
  box-shadow: 0 0 0 6px rgb(var(--halo) / 22%);
  animation: pulse 1s ease-in-out infinite alternate;
}

.pin[data-occupied='true']::after {
  content: '!';
  position: absolute;
  top: 0;
  right: 0;
  z-index: 2;
  width: 18px;
  border-radius: 50%;
  background: var(--warning);
  color: #1b1208;
  font-size: 13px;
  line-height: 18px;
  text-align: center;
}

@keyframes pulse {
  from {
    transform: scale(0.9);
  }

  to {
    opacity: 0.6;
    transform: scale(1.15);
  }
}
