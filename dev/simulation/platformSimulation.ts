import type {AppConfig} from '../../types/config';
import type {SimulatorHost} from '../network/simulatorHost';
import type {SimulationPart} from './panelCard';
import type {EncoderOutput} from './switcherSimulation';

export interface PlatformSimulation extends SimulationPart {
  config: Pick<AppConfig, 'youtube' | 'twitch'>;
}

export async function startPlatformSimulation(
  _host: SimulatorHost,
  _getEncoderOutputs: () => EncoderOutput[],
): Promise<PlatformSimulation> {
  const origin = 'http://127.0.0.1:1';
  return {
    config: {
      youtube: {
        clientId: null,
        redirectUrl: origin,
        authorizationUrl: origin,
        tokenUrl: origin,
        apiBaseUrl: origin,
        watchUrl: origin,
      },
      twitch: {clientId: null, authBaseUrl: origin, apiBaseUrl: origin, ingestUrl: origin},
    },
    getPanelCards: () => [],
    stopSimulation: () => {},
  };
}
