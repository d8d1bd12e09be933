import {createRoot} from 'react-dom/client';
import App from '../../App';
import {createAppServices} from '../../lib/Services/createAppServices';
import {connectBridge} from '../bridge/bridgeClient';
import {createSimulatedPhone, type SimulatedPhone} from '../phone/simulatedPhone';
import {playCueSounds} from './cueSounds';
import DateTimePicker from './DateTimePicker';
import LockScreen from './LockScreen';
import PreviewPage from './PreviewPage';
import {createSystemBrowser} from './systemBrowser';
import WebPageView from './WebPageView';
import './page.css';

declare global {
  interface Window {
    /** Read by the parent page's panel and by the browser tests. */
    simulatedPhone: SimulatedPhone;
  }
}

async function startPreview(): Promise<void> {
  const query = new URLSearchParams(location.search);
  const bridge = await connectBridge(Number(query.get('phone') ?? 1));
  const phone = createSimulatedPhone({
    ...bridge,
    localAddress: '127.0.0.1',
    languageTags: [...navigator.languages],
    system: query.get('system') === 'android' ? 'android' : 'ios',
  });
  window.simulatedPhone = phone;
  window.frameElement?.dispatchEvent(new Event('phoneready'));
  playCueSounds(phone.store);

  const {authBrowser, SystemBrowser} = createSystemBrowser(phone, bridge.config);
  const services = createAppServices(
    {
      ...phone.adapters,
      system: {...phone.adapters.system, authBrowser},
      views: {WebPageView, DateTimePicker},
    },
    bridge.config,
  );

  createRoot(document.getElementById('root')!).render(
    <PreviewPage bridge={bridge} phone={phone} allowsPanel={query.get('panel') !== 'off'}>
      <LockScreen phone={phone}>
        <App services={services} />
        <SystemBrowser />
      </LockScreen>
    </PreviewPage>,
  );
}

startPreview();
