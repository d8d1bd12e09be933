import type {ComponentType} from 'react';
import {Modal} from 'react-native';
import {createStore, useStore} from 'zustand';
import type {AuthBrowserAdapter} from '../../types/adapters/system';
import type {AppConfig} from '../../types/config';
import type {SimulatedPhone} from '../phone/simulatedPhone';
import {createPkceAuthBrowser} from '../simulators/platforms/pkceAuthBrowser';
import './systemBrowser.css';

interface BrowserTab {
  url: string;
  /** Set for an authorization. `redirectUrl` is `null` when the user closes the tab. */
  onClose?(redirectUrl: string | null): void;
}

/** The phone's browser. It shows the pages of the platform stand-in, and of no other origin. */
export function createSystemBrowser(
  phone: SimulatedPhone,
  config: AppConfig,
): {authBrowser: AuthBrowserAdapter; SystemBrowser: ComponentType} {
  const {origin, host} = new URL(config.youtube.authorizationUrl);
  const store = createStore<{tab: BrowserTab | null}>(() => ({tab: null}));

  function replaceTab(tab: BrowserTab | null, redirectUrl: string | null = null): void {
    store.getState().tab?.onClose?.(redirectUrl);
    store.setState({tab});
  }

  window.addEventListener('message', event => {
    if (event.origin === origin && String(event.data).startsWith(config.youtube.redirectUrl)) {
      replaceTab(null, event.data);
    }
  });

  phone.store.subscribe(({feedbackEvents}, previous) => {
    for (const event of feedbackEvents.slice(previous.feedbackEvents.length)) {
      if (event.type === 'link' && event.text.startsWith(`${origin}/`)) {
        replaceTab({url: event.text});
      }
    }
  });

  const SystemBrowser = () => {
    const {tab} = useStore(store);
    const hasInternet = useStore(phone.store, state => state.hasInternet);
    const isLocked = useStore(phone.store, state => state.isLocked);
    if (!tab || isLocked) {
      return null;
    }
    return (
      <Modal aria-label="Browser" onRequestClose={() => replaceTab(null)}>
        <div className="system-browser">
          <header>
            {host}
            <button onClick={() => replaceTab(null)}>Close browser</button>
          </header>
          {hasInternet ? <iframe title="Browser page" src={tab.url} /> : <p>You are offline.</p>}
        </div>
      </Modal>
    );
  };

  return {
    authBrowser: createPkceAuthBrowser(
      phone.adapters.network.transport,
      url => new Promise(onClose => replaceTab({url, onClose})),
    ),
    SystemBrowser,
  };
}
