import {useStore} from 'zustand';
import type {BridgeClient} from '../bridge/bridgeClient';
import type {SimulatedPhone} from '../phone/simulatedPhone';
import type {PanelCard} from '../simulation/panelCard';
import PhoneCard from './PhoneCard';
import SimulatorCard from './SimulatorCard';
import './panel.css';

const GROUPS: PanelCard['group'][] = ['Switchers', 'Lights', 'Platforms'];

const SUGGESTIONS = [
  'Add a destination with the sample values below, send it to the switcher and go live.',
  'Cut on the Switcher tab, then turn on packet loss or pull the cable.',
  'Choose a camera on the Tally tab, lock the phone and cut to that camera here.',
  'Add a light, hold the tally area to call it, then unplug it and call again.',
  'Add a second phone, turn on “Receive calls” on its Tally tab and call it.',
];

interface SimulatorPanelProps {
  bridge: BridgeClient;
  phones: SimulatedPhone[];
  hasSecondPhone: boolean;
  onToggleSecondPhone(): void;
}

const SimulatorPanel = ({
  bridge,
  phones,
  hasSecondPhone,
  onToggleSecondPhone,
}: SimulatorPanelProps) => {
  const cards = useStore(bridge.store, state => state.panelCards);
  return (
    <aside className="panel" aria-label="Simulator">
      <header>
        <h1>Simulator</h1>
        <button onClick={onToggleSecondPhone}>
          {hasSecondPhone ? 'Remove the second phone' : 'Add a second phone'}
        </button>
      </header>
      <div className="cards">
        <section className="card" aria-label="Things to try">
          <h3>Things to try</h3>
          <ol>
            {SUGGESTIONS.map(suggestion => (
              <li key={suggestion}>{suggestion}</li>
            ))}
          </ol>
        </section>
        {phones.map((phone, index) => (
          <PhoneCard key={index} title={`Phone ${index + 1}`} store={phone.store} />
        ))}
      </div>
      {GROUPS.map(group => (
        <div key={group}>
          <h2>{group}</h2>
          <div className="cards" data-group={group}>
            {cards
              .filter(card => card.group === group)
              .map(card => (
                <SimulatorCard
                  key={card.title}
                  card={card}
                  onPress={control => bridge.runPanelControl(card.title, control.label)}
                />
              ))}
          </div>
        </div>
      ))}
    </aside>
  );
};

export default SimulatorPanel;
