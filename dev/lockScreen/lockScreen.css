.over-phone:is(.lock-screen, .ringing) {
  z-index: 10001;
  display: flex;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  padding: 20px 10px;
  overflow: auto;
  background: linear-gradient(#141c33, #33405e);
}
:is(.lock-screen, .ringing) > * {
  flex: none;
}
:is(.lock-screen, .ringing) button {
  padding: 12px 14px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.lock-screen time {
  font-size: 64px;
  line-height: 1;
}
.lock-screen .accessories {
  display: flex;
  gap: 16px;
}
.lock-screen .notifications {
  display: grid;
  gap: 8px;
  align-self: stretch;
  max-height: 180px;
  overflow: auto;
}
.lock-screen article {
  display: flex;
  flex-wrap: wrap;
  border-radius: 18px;
  background: #ffffff26;
}
.lock-screen article button:first-child {
  flex-basis: 100%;
  text-align: start;
}
.lock-screen article button + button {
  flex: 1;
  border-top: 1px solid #fff3;
}
.lock-screen article small {
  margin-inline-end: 8px;
}
.lock-screen article b {
  display: block;
}
.lock-screen .unlock,
.ringing button {
  min-width: 140px;
  margin-top: auto;
  border-radius: 28px;
  background: #ffffff26;
}
.over-phone.ringing {
  padding: 120px 20px 60px;
  background: black;
  text-align: center;
}

/* Sizes are those of a 6.1-inch iPhone. */
.widget {
  display: grid;
  max-width: 100%;
  overflow: hidden;
  border-radius: 22px;
  line-height: 1.2;
  cursor: pointer;
}
.widget[data-family^="system"] {
  width: 158px;
  height: 158px;
}
.widget[data-family^="system"] > * {
  padding: 16px;
}
.widget[data-family="systemMedium"] {
  width: 338px;
}
.widget[data-family="accessoryInline"] {
  overflow: visible;
}
.widget[data-family="accessoryRectangular"] {
  width: 160px;
  height: 72px;
}
.widget[data-family="accessoryCircular"],
.widget .AccessoryWidgetBackground {
  width: 72px;
  height: 72px;
  border-radius: 50%;
}
.widget .AccessoryWidgetBackground {
  background: #ffffff26;
}
.widget :is(.VStack, .HStack) {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 0;
}
.widget .VStack {
  flex-direction: column;
}
.widget .HStack {
  align-self: stretch;
}
.widget .ZStack {
  display: grid;
  place-items: center;
}
.widget .ZStack > * {
  grid-area: 1 / 1;
}

/* A seal is drawn as two squares, one turned. */
.widget .Image {
  display: grid;
  place-items: center;
  width: 1.15em;
  height: 1.15em;
}
.widget .Image::before,
.widget .Image::after {
  content: "";
  grid-area: 1 / 1;
  width: 0.68em;
  height: 0.68em;
  border: 1px solid;
}
.widget .Image[style*="font-weight: 400"] {
  opacity: 0.55;
}
.widget .Image::after {
  rotate: 45deg;
}
.widget [data-symbol$="fill"]::before,
.widget [data-symbol$="fill"]::after {
  background: currentColor;
}

@media (max-width: 1040px) {
  [data-controls="true"] .over-phone:is(.lock-screen, .ringing) {
    display: none;
  }
}
