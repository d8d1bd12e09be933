import {useTranslation} from 'react-i18next';
import type {SocketType} from '../../../types/lights';
import ChoiceField from './ChoiceField';

const SOCKET_TYPES: SocketType[] = ['udp', 'tcp'];

const SocketTypeField = () => {
  const {t} = useTranslation();
  return (
    <ChoiceField
      name="socketType"
      label={t('lightForm.socketType')}
      options={SOCKET_TYPES.map(value => ({value, label: value.toUpperCase()}))}
    />
  );
};

export default SocketTypeField;
