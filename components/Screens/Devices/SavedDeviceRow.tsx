import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../../lib/Helpers/formatting';
import {formatSwitcherAddress} from '../../../lib/Services/devices/savedSwitchers';
import type {Switcher} from '../../../types/records';
import {useActiveEncoder, useActiveSwitcher} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import IconButton from '../../Controls/IconButton';
import Row from '../../Controls/Row';
import ConnectionChip from './ConnectionChip';

interface SavedDeviceRowProps {
  switcher: Switcher;
  isSelected: boolean;
  onSelect(): void;
  onEdit?(): void;
}

const SavedDeviceRow = ({switcher, isSelected, onSelect, onEdit}: SavedDeviceRowProps) => {
  const {t, i18n} = useTranslation();
  const {id, name, model, lastSeen} = switcher;
  const isSwitcher = useActiveSwitcher(device => device.switcher?.id === id);
  const isInUse = useActiveEncoder(device => device.switcher?.id === id) || isSwitcher;
  return (
    <Row
      title={name}
      subtitle={[model !== name && model, formatSwitcherAddress(switcher)]
        .filter(Boolean)
        .join(' · ')}
      isSelected={isSelected}
      onPress={onSelect}
      trailing={
        onEdit && <IconButton icon={faPen} label={t('common.editNamed', {name})} onPress={onEdit} />
      }>
      {isInUse && <ConnectionChip switcherId={id} />}
      {!isInUse && lastSeen !== null && (
        <AppText variant="caption" color="textMuted">
          {t('devices.lastSeen', {time: formatDateTime(new Date(lastSeen), i18n.language)})}
        </AppText>
      )}
    </Row>
  );
};

export default SavedDeviceRow;
