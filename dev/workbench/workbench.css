:root {
  color-scheme: light dark;
  --gap: 16px;
  --phone-width: 360px;
  --phone-height: min(760px, 100dvh - 2 * var(--gap));
  --left: max(var(--gap), 50vw - 540px);
}
body {
  margin: 0;
  overflow: hidden;
  background: var(--raised);
}

/* The app, and the dialogs that React Native appends to the body, share the phone's frame. */
#root,
body > div:not([id]):not(:empty) {
  position: fixed;
  top: var(--gap);
  left: var(--left);
  display: flex;
  width: var(--phone-width);
  height: var(--phone-height);
  overflow: hidden;
  border-radius: 20px;
  outline: 1px solid var(--edge);
  transform: translateZ(0);
}
#root {
  background: var(--canvas);
}

/* As on Android, a screen behind the front one takes no focus and keeps its size. */
#root div:is([aria-hidden="true"], [style*="display: none"]) {
  display: flex !important;
  visibility: hidden;
}

#workbench,
.virtual-camera {
  color: var(--ink);
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.virtual-camera {
  position: absolute;
  inset: 0;
  padding: 16px 40px;
  color: var(--paper);
  text-align: center;
}
.virtual-camera[data-torch="true"] {
  background: radial-gradient(#555, #0000 70%);
}

.panel {
  position: fixed;
  inset: 0 var(--left) 0 calc(var(--left) + var(--phone-width) + var(--gap));
  display: grid;
  grid-template: "paper controls" 100% / 1fr 1fr;
  gap: var(--gap);
}
.paper,
.controls {
  min-width: 0;
  padding: var(--gap) 0;
  overflow-y: auto;
}
.paper {
  grid-area: paper;
}
.controls {
  grid-area: controls;
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.controls section {
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--canvas);
}
.controls h1 {
  font-size: 18px;
  font-weight: 700;
}
.controls h2 {
  display: flex;
  justify-content: space-between;
  margin-bottom: 6px;
  font-weight: 700;
}
.controls ol {
  padding-left: 18px;
  list-style: decimal;
}
.controls :is(ol, p, time) {
  color: var(--quiet);
}
.buttons,
.date-picker form {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.buttons > :is(button, select),
.date-picker :is(button, input) {
  flex-grow: 1;
  min-height: 36px;
  padding: 0 8px;
  border: 1px solid var(--edge);
  border-radius: 8px;
  background: var(--panel);
}
.buttons > button:active {
  background: var(--raised);
}
.toggle {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 32px;
}
.date-picker,
.wait-reason {
  position: fixed;
  inset: 0;
  z-index: 3;
  width: fit-content;
  max-width: 320px;
  height: fit-content;
  margin: auto;
  padding: 20px;
  border: 1px solid var(--quiet);
  border-radius: 16px;
  background: var(--canvas);
}
.panel-toggle {
  display: none;
}

@media (max-width: 879px) {
  :root {
    --phone-width: min(100vw, 640px);
    --left: calc(50vw - var(--phone-width) / 2);
  }
  #root,
  body > div:not([id]):not(:empty) {
    top: 0;
    height: 100dvh;
    border-radius: 0;
  }
  #workbench .panel-toggle {
    position: fixed;
    top: 0;
    left: 50%;
    z-index: 2;
    display: block;
    padding: 0 10px;
    border-radius: 0 0 8px 8px;
    background: var(--ink);
    color: var(--canvas);
    font-size: 11px;
    transform: translateX(-50%);
  }
  #workbench .panel-toggle[aria-expanded="true"] {
    padding: 8px 16px;
    font-size: 14px;
  }
  .panel {
    inset: 0;
    z-index: 1;
    display: none;
    flex-direction: column;
    gap: 8px;
    padding: 44px var(--gap) var(--gap);
    overflow-y: auto;
    background: var(--raised);
  }
  .panel[data-open="true"] {
    display: flex;
  }
  .controls {
    display: contents;
  }
  .paper {
    overflow: visible;
  }
  /* The paper comes straight after the clock. */
  .controls section:nth-child(n + 3) {
    order: 1;
  }
}
