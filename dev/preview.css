:root {
  --bar: 36px;
  --width: 390px;
  --height: min(820px, 100dvh - var(--bar) - 28px);
  --top: calc(var(--bar) + 12px);
  --left: calc(50vw - 510px);
  --corner: 32px;
}

body {
  background: #e9eeed;
}
.preview {
  flex: 1;
  color: #162424;
  font:
    14px/1.4 PlexArabic,
    system-ui,
    sans-serif;
}
:is(.bar, .controls, .home-screen, .system-sheet) :is(button, select, input) {
  font: inherit;
  cursor: pointer;
}

.bar {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 4px;
  height: var(--bar);
  padding: 0 8px;
  background: #162424;
  color: white;
  font-size: 12px;
  white-space: nowrap;
}
.bar button {
  display: none;
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: #3b4c4c;
  color: inherit;
}

/* Dialogs are put at the end of the body, so that is held to the phone's frame as well. */
.phone,
.over-phone,
body > div:not([id]) {
  position: fixed;
  top: var(--top);
  left: var(--left);
  width: var(--width);
  height: var(--height);
  border-radius: var(--corner);
  contain: strict;
}
body > div:not([id]):empty {
  display: none;
}
.phone {
  box-shadow: 0 0 0 6px #162424;
}
.phone input:focus-visible {
  outline: 2px solid #f6dfa4;
}
.over-phone {
  z-index: 2;
  display: grid;
  place-items: center;
  border: 0;
  background: #000a;
  color: white;
  font: inherit;
}
.away {
  z-index: 10000;
  backdrop-filter: blur(6px);
  cursor: pointer;
}

/* The browser's own field shows only while it is in use, as it speaks the browser's language. */
.time-picker {
  display: grid;
  place-items: center;
  padding: 0 8px;
  border-radius: 14px;
  background: #0006;
  color: white;
  font: 16px PlexArabic;
}
.time-picker * {
  grid-area: 1 / 1;
}
.time-picker input {
  min-height: 44px;
  border: 0;
  background: none;
  color-scheme: dark;
  font: inherit;
}
.time-picker:focus-within span,
.time-picker:not(:focus-within) input {
  opacity: 0;
}

/* 200% text, within the limits that the app sets for iOS: 130% where room is fixed, and none for titles, icons and stars. */
.large-text :where(.phone, [aria-modal]) :where([dir="auto"], .time-picker) {
  zoom: 2;
}
.large-text
  :where(.phone, [aria-modal])
  :where(h2, [role="tab"] *, [aria-checked][aria-label] *, [style*="line-height"]):where([dir="auto"]) {
  zoom: 1.3;
}
.large-text
  :where(.phone, [aria-modal])
  :where(h1, [aria-hidden][style*="font-size"], svg + *, [data-testid="printedPage"] *) {
  zoom: 1;
}

.system-sheet {
  display: grid;
  gap: 4px;
  width: 260px;
  max-height: 90%;
  padding: 16px;
  overflow: auto;
  border-radius: 16px;
  background: white;
  color: #162424;
}
.system-sheet h2 {
  margin: 0 0 8px;
  font-size: 17px;
}
.system-sheet label {
  display: flex;
  gap: 8px;
  padding: 8px 0;
}
.system-sheet footer {
  display: flex;
  gap: 8px;
}
.system-sheet button {
  flex: 1;
  padding: 12px 4px;
  border: 0;
  border-radius: 10px;
  background: #e4eaf5;
  color: #0b4aa8;
}

.home-screen,
.controls {
  position: fixed;
  top: var(--top);
  box-sizing: border-box;
  max-height: var(--height);
  overflow: auto;
}
.home-screen {
  left: calc(var(--left) + 418px);
  display: flex;
  flex-direction: column;
  width: 270px;
  height: 540px;
  border-radius: var(--corner);
  background: #2b3440;
  color: white;
  text-align: center;
}
.home-screen > small {
  padding: 12px;
}
.home-screen button {
  border: 0;
  background: none;
  color: inherit;
}
.home-screen .banner {
  margin: 0 12px 8px;
  padding: 8px 12px;
  border-radius: 14px;
  background: white;
  color: #162424;
  text-align: start;
}
.banner b {
  display: block;
}
.grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 18px 0;
  padding: 12px;
  font-size: 13px;
}
.grid i {
  display: grid;
  place-items: center;
  width: 56px;
  height: 56px;
  margin: 0 auto 4px;
  border-radius: 14px;
  font-size: 24px;
  font-style: normal;
}
.grid [data-dimmed="true"] i {
  filter: grayscale(1) brightness(0.7);
}
.opened {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  padding: 20px;
}
.home-screen .home-bar {
  flex-shrink: 0;
  height: 28px;
  background: linear-gradient(white, white) center / 100px 4px no-repeat;
}
.opened h2 {
  margin: 0;
}
.opened button {
  padding: 14px;
}
.opened .accent {
  margin-top: 24px;
  border-radius: 28px;
  background: #f6dfa4;
  color: #162424;
}

.controls {
  left: calc(var(--left) + 710px);
  width: 310px;
}
.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 0 0 6px;
  padding: 6px 10px 10px;
  border: 1px solid #b9c6c4;
  border-radius: 12px;
}
.controls legend {
  padding: 0 6px;
  font-weight: bold;
}
.controls :is(button, select, input) {
  flex-grow: 1;
  padding: 4px 6px;
  border: 1px solid #879896;
  border-radius: 8px;
  background: white;
  color: inherit;
}
.controls input {
  flex-basis: 100%;
}
.choice {
  display: grid;
  flex-basis: 100%;
  grid-template-columns: 1fr 155px;
  align-items: center;
}

@media (max-width: 1040px) {
  :root {
    --width: min(100vw, 430px);
    --height: calc(100dvh - var(--bar));
    --top: var(--bar);
    --left: calc(50vw - var(--width) / 2);
    --corner: 0;
  }
  .bar span {
    margin-right: auto;
  }
  .bar button {
    display: block;
  }
  .phone {
    box-shadow: none;
  }
  .home-screen,
  .controls {
    z-index: 3;
    left: var(--left);
    width: var(--width);
    height: var(--height);
  }
  .controls {
    padding: 8px;
    background: #e9eeed;
  }
  .away,
  [data-away="false"] .home-screen,
  [data-controls="false"] .controls {
    display: none;
  }
}
