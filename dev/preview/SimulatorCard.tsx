import type {PanelCard, PanelControl} from '../simulation/panelCard';

interface SimulatorCardProps {
  card: Omit<PanelCard, 'group'>;
  onPress(control: PanelControl): void;
}

const SimulatorCard = ({card, onPress}: SimulatorCardProps) => (
  <section className="card" aria-label={card.title}>
    <h3>
      {card.lampColor !== undefined && (
        <span className="lamp" style={{backgroundColor: card.lampColor ?? undefined}} />
      )}
      {card.title}
    </h3>
    {card.controlRows.map((controls, rowIndex) => (
      <div key={rowIndex} className="controls">
        {controls.map(control => (
          <button
            key={control.label}
            role={control.type}
            aria-checked={control.type === 'switch' ? Boolean(control.isOn) : undefined}
            data-tone={control.tone}
            onClick={() => onPress(control)}>
            {control.label}
          </button>
        ))}
      </div>
    ))}
    {card.sampleValues.map(({label, value}) => (
      <div key={label} className="sample">
        <span>
          {label} <code>{value}</code>
        </span>
        <button aria-label={`Copy ${label}`} onClick={() => navigator.clipboard.writeText(value)}>
          Copy
        </button>
      </div>
    ))}
    {card.statusLines.map((line, lineIndex) => (
      <p key={lineIndex}>{line}</p>
    ))}
  </section>
);

export default SimulatorCard;
