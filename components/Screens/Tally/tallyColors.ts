import type {ColorName} from '../../../styles/colors';
import type {TallyState} from '../../../types/switcher';

export const TALLY_COLORS: Record<TallyState, {surface: ColorName; content: ColorName}> = {
  program: {surface: 'program', content: 'onProgram'},
  preview: {surface: 'preview', content: 'onPreview'},
  off: {surface: 'tallyOff', content: 'onTallyOff'},
  unknown: {surface: 'tallyUnknown', content: 'onTallyUnknown'},
};
