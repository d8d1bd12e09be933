import {useEffect} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../../lib/Helpers/rows';
import AppText from '../../Controls/AppText';
import ChoiceGroup from '../../Controls/ChoiceGroup';
import Notice from '../../Controls/Notice';
import Section from '../../Controls/Section';
import {useLightForm} from './lightFormContext';
import LoginFields from './LoginFields';
import {useArbiterDevices} from './useArbiterDevices';

const ArbiterFields = () => {
  const {t} = useTranslation();
  const {control, getValues, setValue} = useLightForm();
  const {field, fieldState, formState} = useController({control, name: 'deviceId'});
  const {devices, status, reloadDevices} = useArbiterDevices();

  // The address may have changed to a server that does not have the chosen device.
  useEffect(() => {
    if ((status === 'listed' || status === 'empty') && !findRow(devices, getValues('deviceId'))) {
      setValue('deviceId', '');
    }
  }, [devices, getValues, setValue, status]);

  /** The light takes the device's name, unless the user has given it one. */
  const chooseDevice = (deviceId: string) => {
    const {defaultValues} = formState;
    const serverName = defaultValues?.deviceId ? '' : defaultValues?.name;
    if (['', serverName, findRow(devices, field.value)?.name].includes(getValues('name'))) {
      setValue('name', findRow(devices, deviceId)!.name, {shouldValidate: true});
    }
    field.onChange(deviceId);
  };

  return (
    <>
      {status === 'listed' ? (
        <ChoiceGroup
          label={t('lightForm.device')}
          options={devices.map(({id, name}) => ({value: id, label: name}))}
          value={field.value}
          onChange={chooseDevice}
        />
      ) : (
        <Section title={t('lightForm.device')} layout="plain">
          {status === 'noAddress' ? (
            <AppText variant="caption" color="textMuted">
              {t('lightForm.deviceStatus.noAddress')}
            </AppText>
          ) : (
            <Notice
              tone={status === 'loading' ? 'info' : 'warning'}
              message={t(`lightForm.deviceStatus.${status}`)}
              isBusy={status === 'loading'}
              actions={
                status === 'loading' ? [] : [{label: t('common.retry'), onPress: reloadDevices}]
              }
            />
          )}
        </Section>
      )}
      {fieldState.invalid && (
        <AppText variant="caption" color="danger">
          {t('errors.lightDeviceRequired')}
        </AppText>
      )}
      <LoginFields protocol="tallyArbiter" />
    </>
  );
};

export default ArbiterFields;
