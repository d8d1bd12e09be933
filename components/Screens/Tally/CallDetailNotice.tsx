import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import type {TallyLight} from '../../../types/lights';
import {useServices} from '../../App/servicesContext';
import Notice from '../../Controls/Notice';
import {useCallProgressText} from '../Lights/useCallProgressText';
import {useCallLight} from './useLightCall';

interface CallDetailNoticeProps {
  light: TallyLight;
}

/** The part of a call's result that does not fit on the light's chip. */
const CallDetailNotice = ({light}: CallDetailNoticeProps) => {
  const {t} = useTranslation();
  const callLight = useCallLight();
  const {store} = useServices().lightCalls;
  const progress = useStore(store, state => state.progressByLightId[light.id]);
  const {detail} = useCallProgressText(progress);
  if (!detail) {
    return null;
  }
  const hasFailed = progress.status === 'unreachable';
  return (
    <Notice
      tone={hasFailed ? 'error' : 'info'}
      title={light.name}
      message={detail}
      actions={hasFailed ? [{label: t('common.retry'), onPress: () => callLight(light.id)}] : []}
    />
  );
};

export default CallDetailNotice;
