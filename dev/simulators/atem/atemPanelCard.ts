import type {PanelCard, PanelControl} from '../../simulation/panelCard';
import {createButton, createSwitch, describeEncoder} from '../devicePanel';
import type {AtemSimulator} from './atemSimulator';
import {CLIENT_SLOT_COUNT, DISK_SECONDS, getTallyFlags} from './deviceState';

const MAX_INPUT_BUTTON_COUNT = 8;
const LOSS_RATE = 0.2;
const FILLING_CACHE_PERCENT = 80;
const TONE_BY_TALLY_FLAGS: PanelControl['tone'][] = [undefined, 'program', 'preview', 'program'];

export function getAtemPanelCard(atem: AtemSimulator): PanelCard {
  const state = atem.getState();
  const {isPlugged, lossRate} = atem.link.getState();
  const {isPowered, diskSeconds, streamState} = state;
  const isRecording = state.recordingState !== 'idle';
  const isDiskLow = diskSeconds !== null && diskSeconds <= DISK_SECONDS.fiveMinutes;
  const inputButtons = Array.from(
    {length: Math.min(state.cameraCount, MAX_INPUT_BUTTON_COUNT)},
    (_, index) => {
      const inputId = index + 1;
      const tone = isPowered && TONE_BY_TALLY_FLAGS[getTallyFlags(state, inputId)];
      return createButton(String(inputId), () => atem.pressPreview(inputId), tone);
    },
  );

  return {
    title: state.productName,
    group: 'Switchers',
    statusLines: [isPowered ? describeEncoder(streamState === 'streaming', state) : 'Switched off'],
    controlRows: [
      [
        ...inputButtons,
        createButton('Cut', atem.pressCut),
        createButton('Auto', atem.pressAuto, state.runningTransition !== null && 'program'),
      ],
      [
        createButton('On Air', atem.pressOnAir, streamState !== 'idle' && 'program'),
        createButton('Off', atem.pressOff),
        isRecording
          ? createButton('Record', atem.pressStopRecording, 'program')
          : createButton('Record', atem.pressRecord),
      ],
      [
        createSwitch('Power', isPowered, atem.setPower),
        createSwitch('Cable', isPlugged, atem.setPlugged),
        createSwitch('Packet loss', lossRate > 0, isOn =>
          atem.link.setState({lossRate: isOn ? LOSS_RATE : 0}),
        ),
        createSwitch('Disk', diskSeconds !== null, isOn =>
          atem.setDisk(isOn ? 'ready' : 'missing'),
        ),
        createSwitch('5 minutes free', isDiskLow, isOn =>
          atem.setDisk(isOn ? 'fiveMinutes' : 'ready'),
        ),
        createSwitch('Uplink', state.canReachServer, canReachServer =>
          atem.configureDevice({canReachServer}),
        ),
        createSwitch('Cache filling', state.cachePercent > 0, isOn =>
          atem.configureDevice({cachePercent: isOn ? FILLING_CACHE_PERCENT : 0}),
        ),
        createSwitch('No free slot', state.occupiedSlotCount === CLIENT_SLOT_COUNT, isOn => {
          atem.configureDevice({occupiedSlotCount: isOn ? CLIENT_SLOT_COUNT : 0});
          atem.closeSessions();
        }),
      ],
    ],
    sampleValues: [{label: 'Address', value: `${atem.host}:${atem.port}`}],
  };
}
