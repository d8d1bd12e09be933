import {useCallback, useState, useSyncExternalStore, type ReactNode} from 'react';
import {useStore} from 'zustand';
import type {BridgeClient} from '../bridge/bridgeClient';
import type {SimulatedPhone} from '../phone/simulatedPhone';
import SimulatorPanel from './SimulatorPanel';

const wideWindowQuery = matchMedia('(min-width: 900px)');

function subscribeToWindowWidth(listener: () => void): () => void {
  wideWindowQuery.addEventListener('change', listener);
  return () => wideWindowQuery.removeEventListener('change', listener);
}

interface PreviewPageProps {
  bridge: BridgeClient;
  phone: SimulatedPhone;
  allowsPanel: boolean;
  children: ReactNode;
}

const PreviewPage = ({bridge, phone, allowsPanel, children}: PreviewPageProps) => {
  const isWide = useSyncExternalStore(subscribeToWindowWidth, () => wideWindowQuery.matches);
  const isConnected = useStore(bridge.store, state => state.isConnected);
  const [hasSecondPhone, setHasSecondPhone] = useState(false);
  const [secondPhone, setSecondPhone] = useState<SimulatedPhone>();
  const hasPanel = isWide && allowsPanel;

  const attachSecondPhone = useCallback((frame: HTMLIFrameElement) => {
    frame.addEventListener('phoneready', () => setSecondPhone(frame.contentWindow?.simulatedPhone));
    return () => setSecondPhone(undefined);
  }, []);

  return (
    <div className={hasPanel ? 'page has-panel' : 'page'}>
      <div className="phone">{children}</div>
      {hasPanel && hasSecondPhone && (
        <iframe
          ref={attachSecondPhone}
          className="phone"
          title="Phone 2"
          src="?phone=2&system=android"
        />
      )}
      {hasPanel && (
        <SimulatorPanel
          bridge={bridge}
          phones={secondPhone ? [phone, secondPhone] : [phone]}
          hasSecondPhone={hasSecondPhone}
          onToggleSecondPhone={() => setHasSecondPhone(!hasSecondPhone)}
        />
      )}
      {!isConnected && (
        <p className="bridge-closed" role="alert">
          The preview server has stopped. Run <code>npm run dev</code> and reload this page.
        </p>
      )}
    </div>
  );
};

export default PreviewPage;
