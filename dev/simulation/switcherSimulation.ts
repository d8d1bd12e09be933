import type {MdnsRegistry} from '../network/mdnsRegistry';
import type {SimulatorHost} from '../network/simulatorHost';
import {getAtemPanelCard} from '../simulators/atem/atemPanelCard';
import {
  mountAtemSimulator,
  type AtemSimulator,
  type AtemSimulatorOptions,
} from '../simulators/atem/atemSimulator';
import type {EncoderOutput} from '../simulators/devicePanel';
import {getWebPresenterPanelCard} from '../simulators/webPresenter/webPresenterPanelCard';
import {
  mountWebPresenterSimulator,
  type WebPresenterSimulator,
} from '../simulators/webPresenter/webPresenterSimulator';
import type {SimulationPart} from './panelCard';

export type {EncoderOutput};

export interface SwitcherSimulation extends SimulationPart {
  atem: AtemSimulator;
  webPresenter: WebPresenterSimulator;
  /** Mounts a further ATEM, or the first one at a new address. It has no panel card. */
  mountAtem(options: AtemSimulatorOptions): Promise<AtemSimulator>;
  /** Where the encoders are sending video now. */
  getEncoderOutputs(): EncoderOutput[];
}

export async function startSwitcherSimulation(
  host: SimulatorHost,
  mdns: MdnsRegistry,
): Promise<SwitcherSimulation> {
  const atems: AtemSimulator[] = [];

  async function mountAtem(options: AtemSimulatorOptions): Promise<AtemSimulator> {
    const simulator = await mountAtemSimulator(host, mdns, options);
    atems.push(simulator);
    return simulator;
  }

  const atem = await mountAtem({});
  const webPresenter = await mountWebPresenterSimulator(host);
  return {
    atem,
    webPresenter,
    mountAtem,
    getEncoderOutputs: () =>
      [
        ...atems.map(entry => entry.getState()).filter(state => state.streamState === 'streaming'),
        ...[webPresenter.getState()].filter(state => state.status === 'Streaming'),
      ].map(({serverUrl, streamKey}) => ({serverUrl, streamKey})),
    getPanelCards: () => [getAtemPanelCard(atem), getWebPresenterPanelCard(webPresenter)],
    stopSimulation: () => [...atems, webPresenter].forEach(entry => entry.unmountSimulator()),
  };
}
