.locked-app {
  display: flex;
  flex: 1;
  min-width: 0;
  isolation: isolate;
}

/* react-native-web mounts each Modal in its own child of body, outside the inert app. */
body:has(.lock-screen) > div:not(#root) {
  display: none;
}

.lock-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 24px 12px;
  overflow-y: auto;
  background: #05070c;
  color: #ffffff;
  font-size: 15px;
  overflow-wrap: anywhere;
}
.lock-screen :is(h2, strong) {
  display: block;
  font-family: Barlow-Bold, sans-serif;
  font-weight: normal;
}
.lock-screen h2 {
  margin: 4vh 0;
  color: #aab4c8;
  font-size: 44px;
  text-align: center;
}
.lock-screen button {
  flex: none;
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  border-radius: 24px;
  background: #3a4252;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.lock-screen .unlock {
  margin: auto auto 0;
  padding: 0 40px;
}

.live-activity {
  padding: 18px 20px;
  border-radius: 20px;
  font-size: 20px;
}
.live-activity strong {
  font-size: 40px;
  text-transform: uppercase;
}

.notification {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 20px;
  background: #212733;
}
.notification p {
  flex: 1;
  margin: 0;
}
.notification-icon {
  flex: none;
  width: 40px;
  height: 40px;
  border-radius: 50%;
}
.notification-icon:not([data-tally]) {
  background: url(../../assets/logo.svg) center / cover;
}

.lock-screen [data-tally='unknown'] {
  background-image: repeating-linear-gradient(135deg, #3d2a6b 0 10px, transparent 10px 20px);
}
