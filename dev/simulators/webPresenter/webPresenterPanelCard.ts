import type {PanelCard} from '../../simulation/panelCard';
import {createButton, createSwitch, describeEncoder} from '../devicePanel';
import type {WebPresenterSimulator} from './webPresenterSimulator';

export function getWebPresenterPanelCard(presenter: WebPresenterSimulator): PanelCard {
  const state = presenter.getState();
  return {
    title: 'Web Presenter HD',
    group: 'Switchers',
    statusLines: [
      state.isPowered ? describeEncoder(state.status === 'Streaming', state) : 'Switched off',
    ],
    controlRows: [
      [
        createButton('On Air', presenter.pressOnAir, state.status !== 'Idle' && 'program'),
        createButton('Off', presenter.pressOff),
      ],
      [
        createSwitch('Power', state.isPowered, presenter.setPower),
        createSwitch('Cable', state.isPlugged, presenter.setPlugged),
        createSwitch('Uplink', state.canReachServer, canReachServer =>
          presenter.configureDevice({canReachServer}),
        ),
        createSwitch('Firmware before 3.3', state.firmware === 'legacy', isOn =>
          presenter.setFirmware(isOn ? 'legacy' : 'current'),
        ),
      ],
    ],
    sampleValues: [{label: 'Address', value: `${presenter.host}:${presenter.port}`}],
  };
}
