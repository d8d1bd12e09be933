.panel {
  flex: 1;
  min-width: 280px;
  padding: var(--gap) var(--gap) var(--gap) 4px;
  overflow-y: auto;
  color: var(--text);
  font-size: 14px;
}
.panel header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 10px;
}
.panel :is(h1, h2, h3, summary) {
  margin: 0;
  font-family: Barlow-Bold, sans-serif;
  font-weight: normal;
}
.panel h1 {
  font-size: 22px;
}
.panel h2 {
  margin: 14px 0 6px;
  color: var(--muted);
  font-size: 13px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
.panel h3 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 15px;
}
.panel summary {
  font-size: 15px;
  cursor: pointer;
}
.panel button {
  min-height: 30px;
  padding: 0 10px;
  border: 0;
  border-radius: 5px;
  background: var(--control);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:active {
  opacity: 0.7;
}
.panel button[data-tone] {
  color: var(--on-tally);
}
.panel button[data-tone='program'] {
  background: var(--program);
}
.panel button[data-tone='preview'] {
  background: var(--preview);
}
.panel button[role='switch']::before {
  content: '';
  display: inline-block;
  width: 24px;
  height: 14px;
  margin-right: 6px;
  border-radius: 7px;
  background: radial-gradient(circle at 7px, var(--card) 4.5px, var(--muted) 5.5px);
  vertical-align: -2px;
}
.panel button[aria-checked='true']::before {
  background: radial-gradient(circle at 17px, var(--card) 4.5px, var(--accent) 5.5px);
}
.cards {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  gap: 10px;
}
.card-column {
  display: grid;
  gap: inherit;
}
.narrow-cards {
  grid-template-columns: repeat(auto-fill, minmax(220px, 1fr));
}
.card {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding: 12px;
  border-radius: 8px;
  background: var(--card);
  overflow-wrap: anywhere;
}
.card :is(p, ol) {
  margin: 0;
  color: var(--muted);
}
.card ol {
  padding-left: 18px;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.sample {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  color: var(--muted);
}
.sample code {
  color: var(--text);
  font-size: 12px;
}
.sample button {
  flex: none;
}
.lamp {
  flex: none;
  width: 26px;
  height: 26px;
  border: 3px solid var(--bezel);
  border-radius: 50%;
  background-color: var(--bezel);
}
