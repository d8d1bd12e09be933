import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {faCircleCheck} from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import {faEye} from '@fortawesome/free-solid-svg-icons/faEye';
import {faEyeSlash} from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import {faHandPointer} from '@fortawesome/free-solid-svg-icons/faHandPointer';
import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useStore} from 'zustand';
import type {TallyLight} from '../../../types/lights';
import {useServices} from '../../App/servicesContext';
import {useAnnouncement} from '../../Controls/useAnnouncement';
import {useCallProgressText} from '../Lights/useCallProgressText';

const PENDING = {surface: 'callFlash', content: 'onCall'} as const;
const DELIVERED = {surface: 'call', content: 'onCall'} as const;
const FAILED = {surface: 'dangerSurface', content: 'danger'} as const;

/** Amber appears only once the light has answered. */
const APPEARANCE_BY_STATUS = {
  idle: {icon: faHandPointer, palette: null},
  calling: {icon: faBell, palette: PENDING},
  unconfirmed: {icon: faPaperPlane, palette: PENDING},
  confirmed: {icon: faCircleCheck, palette: DELIVERED},
  seen: {icon: faEye, palette: {surface: 'primary', content: 'onPrimary'}},
  notSeen: {icon: faEyeSlash, palette: FAILED},
  unreachable: {icon: faTriangleExclamation, palette: FAILED},
} as const;

export function useCallLight(): (lightId: string) => void {
  const {alerts, lightCalls} = useServices();
  return lightId => alerts.playCallHaptics(lightCalls.callLight(lightId));
}

/** Returns the texts and look of the latest call to `light`, and announces each step. */
export function useCallProgress(light: TallyLight) {
  const progress = useStore(
    useServices().lightCalls.store,
    state => state.progressByLightId[light.id],
  );
  const {title, detail} = useCallProgressText(progress);
  useAnnouncement(title && [light.name, title, detail].filter(Boolean).join('. '));
  const canRetry = progress?.status === 'unreachable' || progress?.status === 'notSeen';
  return {title, detail, canRetry, ...APPEARANCE_BY_STATUS[progress ? progress.status : 'idle']};
}
