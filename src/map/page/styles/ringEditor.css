.vertex::before,
.midpoint::before {
  content: '';
  position: absolute;
  inset: 14px;
  border-radius: 50%;
}

.vertex::before {
  border: 3px solid #16181b;
  background: var(--boundary);
  box-shadow: 0 0 0 2px var(--boundary);
}

.vertex[data-highlighted='true']::before {
  inset: 11px;
  background: var(--outline);
  box-shadow:
    0 0 0 2px var(--outline),
    0 0 0 9px rgb(var(--halo) / 30%);
}

.midpoint::before {
  content: '+';
  background: var(--label-ground);
  color: var(--boundary);
  font-size: 15px;
  line-height: 20px;
  text-align: center;
}

.crossing {
  border: 4px solid #ff3b30;
  border-radius: 50%;
  background: rgb(255 59 48 / 25%);
  box-shadow: 0 0 0 2px var(--outline);
  animation: pulse 1s ease-in-out infinite alternate;
}
