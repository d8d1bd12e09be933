import {useStore} from 'zustand';
import type {FeedbackEvent, PhoneConditions, PhoneStore} from '../phone/phoneState';
import SimulatorCard from './SimulatorCard';

const CAPTION_COUNT = 4;

const CONDITION_LABELS: [keyof PhoneConditions, string][] = [
  ['hasWifi', 'Wi-Fi'],
  ['hasInternet', 'Internet'],
  ['isLocked', 'Screen lock'],
  ['allowsLocalNetwork', 'Allow local network'],
  ['allowsNotifications', 'Allow notifications'],
];

function describeEvent(event: FeedbackEvent): string {
  switch (event.type) {
    case 'sound':
      return `Sound: ${event.cueName}`;
    case 'vibration':
      return `Vibration: ${event.pulses.map(pulse => pulse.durationMs).join(' + ')} ms`;
    case 'haptic':
      return `Haptic: ${event.hapticName}`;
    case 'clipboard':
      return `Copied ${event.text}`;
    case 'share':
      return `Shared ${event.text}`;
    case 'link':
      return `Opened ${event.text}`;
    case 'appSettings':
      return 'Opened the system settings: use the switches above';
    case 'websiteDataCleared':
      return 'Cleared the capture browser’s logins';
  }
}

interface PhoneCardProps {
  title: string;
  store: PhoneStore;
}

const PhoneCard = ({title, store}: PhoneCardProps) => {
  const state = useStore(store);
  const captions = state.feedbackEvents
    .map((event, index) => `${index + 1}. ${describeEvent(event)}`)
    .slice(-CAPTION_COUNT)
    .reverse();
  return (
    <SimulatorCard
      onPress={control => control.runAction()}
      card={{
        title,
        sampleValues: [],
        statusLines: captions.length > 0 ? captions : ['Sounds and vibrations are listed here.'],
        controlRows: [
          CONDITION_LABELS.map(([condition, label]) => ({
            label,
            type: 'switch',
            isOn: state[condition],
            runAction: () => store.setState({[condition]: !state[condition]}),
          })),
        ],
      }}
    />
  );
};

export default PhoneCard;
