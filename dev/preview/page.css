@font-face {
  font-family: Barlow-Medium;
  src: url(../../assets/fonts/Barlow-Medium.ttf);
}
@font-face {
  font-family: Barlow-Bold;
  src: url(../../assets/fonts/Barlow-Bold.ttf);
}

:root {
  color-scheme: light dark;
  --page: light-dark(#dde2ec, #161a22);
  --card: light-dark(#ffffff, #212733);
  --control: light-dark(#e8ecf3, #313a4b);
  --text: light-dark(#101828, #eef2fa);
  --muted: light-dark(#4a5670, #aab4c8);
  --accent: light-dark(#1d3f9e, #9db7ff);
  --bezel: light-dark(#101828, #3a4252);
  --program: #d40f1e;
  --preview: #007a38;
  --on-tally: #ffffff;
  --gap: 20px;
  --phone-width: 390px;
  --phone-height: min(844px, 100vh - 2 * var(--gap));
  --phone-radius: 18px;
}

html,
body,
#root,
.page {
  height: 100%;
  margin: 0;
}

.page {
  display: flex;
  box-sizing: border-box;
  background: var(--page);
  font-family: Barlow-Medium, sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  min-width: 0;
  overflow: hidden;
  border: 0;
}

.has-panel {
  gap: var(--gap);
  padding-left: var(--gap);
}

/* react-native-web mounts each Modal in its own child of body. The transform confines it to the phone. */
.has-panel .phone,
body:has(.has-panel) > div:not(#root) {
  flex: none;
  width: var(--phone-width);
  height: var(--phone-height);
  margin-top: var(--gap);
  overflow: hidden;
  border-radius: var(--phone-radius);
  transform: translateZ(0);
}

.has-panel .phone {
  outline: 6px solid var(--bezel);
}

body:has(.has-panel) > div:not(#root) {
  position: fixed;
  top: 0;
  left: var(--gap);
  pointer-events: none;
}
body:has(.has-panel) > div:not(#root) > * {
  pointer-events: auto;
}

.bridge-closed {
  position: fixed;
  inset: auto 0 0;
  margin: 0;
  padding: 16px;
  background: var(--program);
  color: var(--on-tally);
  text-align: center;
}

.web-page {
  flex: 1;
  min-height: 0;
  border: 0;
}
