import {faArrowRight} from '@fortawesome/free-solid-svg-icons/faArrowRight';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faEllipsis} from '@fortawesome/free-solid-svg-icons/faEllipsis';
import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useServices} from '../../App/servicesContext';
import Chip from '../../Controls/Chip';

const APPEARANCES = {
  checking: {tone: 'neutral', icon: faEllipsis},
  reachable: {tone: 'success', icon: faCheck},
  unreachable: {tone: 'warning', icon: faTriangleExclamation},
  unverifiable: {tone: 'neutral', icon: faArrowRight},
} as const;

interface ReachabilityChipProps {
  lightId: string;
}

/** The screen that shows it calls `lightReachability.startProbing`. */
const ReachabilityChip = ({lightId}: ReachabilityChipProps) => {
  const {t} = useTranslation();
  const reachability = useStore(
    useServices().lightReachability.store,
    state => state.reachabilityByLightId[lightId] ?? 'checking',
  );
  return <Chip label={t(`lightReachability.${reachability}`)} {...APPEARANCES[reachability]} />;
};

export default ReachabilityChip;
