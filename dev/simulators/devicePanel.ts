import {maskStreamKey} from '../../lib/Helpers/streamSettings';
import type {PanelControl} from '../simulation/panelCard';

export interface EncoderOutput {
  serverUrl: string;
  streamKey: string;
}

export function createButton(
  label: string,
  runAction: () => void,
  tone?: PanelControl['tone'] | false,
): PanelControl {
  return {label, type: 'button', tone: tone || undefined, runAction};
}

export function createSwitch(
  label: string,
  isOn: boolean,
  setValue: (isOn: boolean) => void,
): PanelControl {
  return {label, type: 'switch', isOn, runAction: () => setValue(!isOn)};
}

export function describeEncoder(isSending: boolean, {serverUrl, streamKey}: EncoderOutput): string {
  const target = `${serverUrl}, ${streamKey ? `key ${maskStreamKey(streamKey)}` : 'no key'}`;
  return isSending ? `Sending video to ${target}` : `Not sending video. Set to ${target}`;
}
