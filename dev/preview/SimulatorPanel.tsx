import {useStore} from 'zustand';
import type {BridgeClient} from '../bridge/bridgeClient';
import type {SimulatedPhone} from '../phone/simulatedPhone';
import type {PanelCard} from '../simulation/panelCard';
import PhoneCard from './PhoneCard';
import SimulatorCard from './SimulatorCard';
import './panel.css';

const SUGGESTIONS = [
  'Add a custom destination with the sample values below, send it to the switcher and go live.',
  'Cut on the Switcher tab, then turn on Packet loss or turn off Cable here.',
  'Choose “Close-up” on the Tally tab, then turn on Screen lock and press Cut here.',
  'Hold the tally area and add the WLED light. Hold again to call it, then unplug it and call once more.',
  'Add a second phone and turn on “Receive calls” in its Tally options. Add it as a light on the first phone and call it.',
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
  const renderCards = (group: PanelCard['group']) =>
    cards
      .filter(card => card.group === group)
      .map(card => (
        <SimulatorCard
          key={card.title}
          card={card}
          onPress={control => bridge.runPanelControl(card.title, control.label)}
        />
      ));
  return (
    <aside className="panel" aria-label="Simulator">
      <header>
        <h1>Simulator</h1>
        <button onClick={onToggleSecondPhone}>
          {hasSecondPhone ? 'Remove the second phone' : 'Add a second phone'}
        </button>
      </header>
      <div className="cards">
        <div className="card-column">
          <details className="card" open>
            <summary>Things to try</summary>
            <ol>
              {SUGGESTIONS.map(suggestion => (
                <li key={suggestion}>{suggestion}</li>
              ))}
            </ol>
          </details>
          {renderCards('Samples')}
          {phones.map((phone, index) => (
            <PhoneCard key={index} title={`Phone ${index + 1}`} store={phone.store} />
          ))}
        </div>
        <div className="card-column">{renderCards('Switchers')}</div>
      </div>
      <h2>Lights</h2>
      <div className="cards narrow-cards">{renderCards('Lights')}</div>
      <h2>Platforms</h2>
      <div className="cards">{renderCards('Platforms')}</div>
    </aside>
  );
};

export default SimulatorPanel;
