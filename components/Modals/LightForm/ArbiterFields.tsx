import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '../../Controls/AppText';
import ErrorNotice from '../../Controls/ErrorNotice';
import Notice from '../../Controls/Notice';
import Section from '../../Controls/Section';
import ChoiceField from './ChoiceField';
import LoginFields from './LoginFields';
import {useArbiterDevices} from './useArbiterDevices';

const DeviceChoice = () => {
  const {t} = useTranslation();
  const {listing, reloadDevices} = useArbiterDevices();
  const label = t('lightForm.device');
  const actions = [{label: t('common.retry'), onPress: reloadDevices}];

  if (Array.isArray(listing) && listing.length > 0) {
    const options = listing.map(({id, name}) => ({value: id, label: name}));
    return <ChoiceField name="deviceId" label={label} options={options} />;
  }
  const status = Array.isArray(listing) ? 'empty' : listing.status;
  const message = t(`lightForm.deviceStatus.${status}`);
  return (
    <Section title={label} layout="plain">
      {status === 'noAddress' && (
        <AppText variant="caption" color="textMuted">
          {message}
        </AppText>
      )}
      {status === 'loading' && <Notice tone="info" message={message} isBusy />}
      {(status === 'empty' || status === 'unreachable') && (
        <Notice tone="warning" message={message} actions={actions} />
      )}
    </Section>
  );
};

const ArbiterFields = () => {
  const {errors} = useFormState({name: 'deviceId'});
  return (
    <>
      <DeviceChoice />
      <ErrorNotice errorCode={errors.deviceId ? 'lightDeviceRequired' : null} />
      <LoginFields protocol="tallyArbiter" />
    </>
  );
};

export default ArbiterFields;
