import {faArrowsRotate} from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {faLinkSlash} from '@fortawesome/free-solid-svg-icons/faLinkSlash';
import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {findRow} from '../../../lib/Helpers/rows';
import {useServices} from '../../App/servicesContext';
import Chip from '../../Controls/Chip';

const LOOK_BY_STATE = {
  searching: {tone: 'neutral', icon: faMagnifyingGlass},
  connecting: {tone: 'neutral', icon: faArrowsRotate},
  connected: {tone: 'success', icon: faCheck},
  lost: {tone: 'warning', icon: faLinkSlash},
} as const;

interface ConnectionChipProps {
  switcherId?: string;
}

const ConnectionChip = ({switcherId}: ConnectionChipProps) => {
  const {t} = useTranslation();
  const connectionState = useStore(
    useServices().connectionPool,
    ({entries}) => findRow(entries, switcherId)?.connectionState ?? 'searching',
  );
  return <Chip label={t(`connection.${connectionState}`)} {...LOOK_BY_STATE[connectionState]} />;
};

export default ConnectionChip;
