import type {ComponentType} from 'react';
import type {AuthBrowserAdapter} from '../../types/adapters/system';
import type {AppConfig} from '../../types/config';
import type {SimulatedPhone} from '../phone/simulatedPhone';

export function createSystemBrowser(
  _phone: SimulatedPhone,
  _config: AppConfig,
): {authBrowser: AuthBrowserAdapter; SystemBrowser: ComponentType} {
  return {
    authBrowser: {authorizeClient: () => Promise.reject(new Error('no platform is simulated'))},
    SystemBrowser: () => null,
  };
}
