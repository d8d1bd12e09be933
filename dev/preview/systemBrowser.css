.system-browser {
  display: flex;
  flex: 1;
  flex-direction: column;
  background: var(--card);
  color: var(--text);
  font: 15px system-ui, sans-serif;
  text-align: center;
}

.system-browser header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding-left: 16px;
  background: var(--control);
}

.system-browser button {
  min-height: 48px;
  padding: 0 16px;
  border: 0;
  background: none;
  color: var(--accent);
  font: inherit;
  font-weight: bold;
  cursor: pointer;
}

.system-browser iframe {
  flex: 1;
  border: 0;
}
