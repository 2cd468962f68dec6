html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  font-family: system-ui, sans-serif;
}

#root {
  display: flex;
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
  font: 700 18px system-ui;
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
  font: 14px/20px system-ui;
  text-align: left;
  cursor: pointer;
}

.notification strong {
  display: block;
}
