@import 'leaflet/dist/leaflet.css';
@import './pins.css';
@import './ringEditor.css';

@font-face {
  font-family: Poppins;
  src: url('../../../assets/fonts/Poppins-SemiBold.ttf');
}

body {
  --ground: #2b3a2e;
  --grid: rgb(255 255 255 / 5%);
  --boundary: #ffe01a;
  --casing: rgb(12 12 8 / 75%);
  --outline: #fff;
  --halo: 255 255 255;
  --label: #fff;
  --label-ground: rgb(14 16 14 / 80%);
  --warning: #fed376;

  margin: 0;
  overflow: hidden;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
  -webkit-text-size-adjust: none;
}

body[data-theme='night'] {
  --ground: #140d0c;
  --grid: rgb(255 107 94 / 6%);
  --boundary: #ccb315;
  --outline: #d9493e;
  --halo: 255 90 76;
  --label: #ff6b5e;
  --label-ground: rgb(6 2 2 / 92%);
  --warning: #d9a441;
}

.map {
  position: fixed;
  inset: 0;
  background:
    linear-gradient(var(--grid) 1px, transparent 0) 0 0 / 48px 48px,
    linear-gradient(90deg, var(--grid) 1px, transparent 0) 0 0 / 48px 48px,
    var(--ground);
  font-family: Poppins, sans-serif;
}

/* The page stays transparent until it knows the theme, so that nothing flashes at night. */
body:not([data-theme]) {
  visibility: hidden;
}

/* Hides the seams between tiles at fractional zoom levels. */
.leaflet-tile {
  mix-blend-mode: plus-lighter;
}

[data-theme='night'] .leaflet-tile-pane {
  filter: brightness(0.4) saturate(0.45);
}

.boundary-casing {
  stroke: var(--casing);
  stroke-width: 6px;
}

.boundary {
  stroke: var(--boundary);
  stroke-width: 3px;
}

/* Only a marker's button receives touches, so that a small pin does not block its neighbours. */
.leaflet-marker-icon.marker.leaflet-interactive {
  pointer-events: none;
}

.marker > * {
  position: absolute;
  inset: 0;
}

.marker > [role='button'] {
  border-radius: 50%;
  pointer-events: auto;
}

.marker > .user-position {
  inset: 15px;
  border: 3px solid var(--outline);
  border-radius: 50%;
  background: #1f6feb;
  box-shadow: 0 0 0 9px rgb(31 111 235 / 28%);
}

/* Points south, which is downwind of a north wind, until it is rotated. */
.marker > .scent-cone {
  inset: -96px;
  background: radial-gradient(
    closest-side,
    rgb(var(--halo) / 70%),
    rgb(var(--halo) / 0%)
  );
  clip-path: polygon(50% 50%, 71% 100%, 29% 100%);
}

.coverage::before {
  content: '';
  position: absolute;
  inset: 8px;
  border: 2px dashed var(--outline);
  border-radius: 8px;
  background: rgb(var(--halo) / 20%);
}

.attribution {
  position: fixed;
  right: 20px;
  max-width: calc(100% - 56px);
  margin-bottom: 4px;
  padding: 1px 8px;
  border-radius: 9px;
  background: var(--label-ground);
  color: var(--label);
  font:
    12px/16px Poppins,
    sans-serif;
  pointer-events: none;
}

.attribution:empty {
  display: none;
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before,
  ::after {
    animation: none !important;
    transition: none !important;
  }
}
