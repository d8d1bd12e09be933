import {useTranslation} from 'react-i18next';
import type {TallyLight} from '../../../types/lights';
import ReachabilityChip from '../Lights/ReachabilityChip';
import CallPlate from './CallPlate';
import {useCallLight, useCallProgress} from './useLightCall';

interface CallStatusProps {
  light: TallyLight;
}

/** Names the light that a long press calls, and shows the progress of that call. */
const CallStatus = ({light}: CallStatusProps) => {
  const {t} = useTranslation();
  const callLight = useCallLight();
  const {title, canRetry, ...appearance} = useCallProgress(light);
  return (
    <CallPlate
      {...appearance}
      title={title ?? t('call.hint')}
      subtitle={light.name}
      onRetry={canRetry ? () => callLight(light.id) : undefined}>
      {!title && <ReachabilityChip lightId={light.id} />}
    </CallPlate>
  );
};

export default CallStatus;
