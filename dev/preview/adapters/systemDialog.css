.system-dialog {
  position: absolute;
  inset: auto 12px 28px;
  z-index: 1000;
  box-sizing: border-box;
  width: auto;
  padding: 20px;
  border: 0;
  border-radius: 24px;
  background: #f2f2f7;
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 45%);
  color: #1c1c1e;
  font:
    15px/22px system-ui,
    sans-serif;
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}

.system-dialog p {
  max-height: 320px;
  margin: 12px 0;
  padding: 12px;
  overflow-y: auto;
  border-radius: 12px;
  background: #fff;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
  user-select: text;
}

.system-dialog form {
  display: flex;
  gap: 8px;
}

.system-dialog button {
  flex: 1;
  height: 44px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  color: #0057c2;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
