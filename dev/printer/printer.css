.roll {
  container-type: inline-size;
  width: 100%;
}
.roll ol {
  display: grid;
  justify-items: center;
  gap: 20px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.roll-empty,
.roll-error {
  margin: 0 0 12px;
  padding: 20px 16px;
  border: 1px dashed #8a909c;
  border-radius: 12px;
  text-align: center;
}
.roll-error {
  border-color: #b3191f;
  background: #fde7e7;
  color: #b3191f;
}

.slip {
  display: grid;
  gap: 6px;
}
.slip .slip-scan {
  min-height: 44px;
  border: 0;
  border-radius: 12px;
  background: #14c38a;
  color: #04150e;
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
.slip .slip-scan:active {
  opacity: 0.8;
}
.slip-paper {
  box-sizing: content-box;
  width: calc(var(--columns) * 1ch);
  padding: 2ch;
  background: #fff;
  color: #000;
  font-family: "DejaVu Sans Mono", Menlo, Consolas, monospace;
  /* A character is 0.6 em wide, and the paper with its margins must fit the panel. */
  font-size: min(13.3px, 100cqw / (var(--columns) + 4) / 0.61);
  font-variant-ligatures: none;
}
.slip-torn {
  mask: conic-gradient(from -45deg at bottom, #000 90deg, #0000 0) 50% / 10px 100%;
}
.slip-line {
  display: flex;
  align-items: center;
  line-height: 1;
  white-space: pre;
}
.slip-paper svg {
  display: block;
  shape-rendering: crispEdges;
}

.printer-controls label {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
  cursor: pointer;
}
.printer-controls input {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: #14c38a;
}
.printer-controls summary {
  padding: 6px 0;
  cursor: pointer;
}
.printer-options {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 2px 12px;
}
