import {useTranslation} from 'react-i18next';
import type {BroadcastState} from '../../../types/platforms';
import Chip from '../../Controls/Chip';
import type {Tone} from '../../Controls/tones';
import {PLATFORM_ICONS} from '../../Modals/ConnectPlatform/platformIcons';

type ChipState = BroadcastState | 'unknown';

const TONE_BY_STATE: Record<ChipState, Tone> = {
  created: 'neutral',
  ready: 'success',
  live: 'onAir',
  complete: 'neutral',
  failed: 'error',
  unknown: 'warning',
};

interface BroadcastStateChipProps {
  state: ChipState;
}

const BroadcastStateChip = ({state}: BroadcastStateChipProps) => {
  const {t} = useTranslation();
  return (
    <Chip
      label={t(`broadcast.states.${state}`)}
      tone={TONE_BY_STATE[state]}
      icon={PLATFORM_ICONS.youtube}
    />
  );
};

export default BroadcastStateChip;
