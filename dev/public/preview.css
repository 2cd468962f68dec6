html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, sans-serif;
}

#root {
  display: flex;
}

/* Without a stacking context around them, the banner and the panel stay above the app's modals. */
#root > div,
#root > div > div {
  z-index: auto;
}

.desktop {
  display: grid;
  flex: 1;
  place-items: center;
  background: #d9d7d2;
}

.desktop iframe {
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid #1d1d1b;
  border-radius: 36px;
}

.picker-input {
  height: 52px;
  padding: 0 16px;
  border: 0;
  border-radius: 16px;
  font: inherit;
  font-size: 18px;
  font-weight: 700;
}

.notification {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  display: grid;
  grid-template-columns: 1fr 44px;
  border-radius: 20px;
  background: #2c2c2e;
  box-shadow: 0 8px 24px rgb(0 0 0 / 30%);
}

.notification button {
  padding: 14px 16px;
  border: 0;
  background: none;
  color: #fff;
  font: inherit;
  font-size: 14px;
  line-height: 20px;
  text-align: left;
  cursor: pointer;
}

.notification strong {
  display: block;
}

.fake-api {
  position: fixed;
  top: 35%;
  left: 0;
  z-index: 10000;
  border-radius: 0 8px 8px 0;
  background: #2c2c2e;
  color: #fff;
  font-size: 12px;
}

.fake-api summary {
  padding: 8px 2px;
  writing-mode: vertical-rl;
  cursor: pointer;
}

.fake-api[open] {
  width: 240px;
  padding: 4px 12px;
}

.fake-api[open] summary {
  writing-mode: horizontal-tb;
}

.fake-api label {
  display: flex;
  justify-content: space-between;
  margin-top: 8px;
}

.fake-api p {
  white-space: pre-wrap;
}

/*
 * A covered screen keeps its layout, as on a phone. Under `display: none` every row measures 0, and
 * FlashList mounts the whole history to fill its viewport.
 */
#root div[style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
