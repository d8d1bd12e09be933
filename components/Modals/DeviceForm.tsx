import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../lib/Helpers/appError';
import {findRow} from '../../lib/Helpers/rows';
import {formatSwitcherAddress, switcherFormSchema} from '../../lib/Services/devices/savedSwitchers';
import type {ScreenProps} from '../App/routes';
import {useRecords, useServices} from '../App/servicesContext';
import ChoiceGroup from '../Controls/ChoiceGroup';
import FormScreen from '../Controls/FormScreen';
import TextField from '../Controls/TextField';
import DeviceNotices from '../Screens/Devices/DeviceNotices';

const PROTOCOLS = ['atem', 'webPresenter'] as const;

const DeviceForm = ({route: {params}}: ScreenProps<'DeviceForm'>) => {
  const {t} = useTranslation();
  const {switchers} = useServices();
  const switcher = useRecords(records => findRow(records.switchers, params.switcherId));
  const [needsProtocol, setNeedsProtocol] = useState(false);
  const form = useForm({
    resolver: zodResolver(switcherFormSchema),
    defaultValues: {
      address: switcher ? formatSwitcherAddress(switcher) : '',
      name: switcher?.name ?? '',
      protocol: null,
    },
  });
  const protocol = useController({control: form.control, name: 'protocol'}).field;

  return (
    <FormScreen
      form={form}
      onSubmit={(values, signal) =>
        switchers.saveSwitcher(values, signal, switcher?.id).catch(error => {
          setNeedsProtocol(needsProtocol || getErrorCode(error) === 'deviceNotFound');
          throw error;
        })
      }
      deletion={
        switcher
          ? {
              title: t('common.deleteNamed', {name: switcher.name}),
              message: t('devices.deleteMessage'),
              onConfirm: () => switchers.removeSwitcher(switcher.id),
            }
          : undefined
      }>
      <DeviceNotices />
      <TextField
        control={form.control}
        name="address"
        label={t('devices.address')}
        hint={t('devices.addressHint')}
        keyboardType="numbers-and-punctuation"
      />
      <TextField
        control={form.control}
        name="name"
        label={t('common.name')}
        hint={t('devices.nameHint')}
        autoCapitalize="sentences"
      />
      {needsProtocol && (
        <ChoiceGroup
          label={t('devices.kind')}
          hint={t('devices.kindHint')}
          options={PROTOCOLS.map(value => ({value, label: t(`devices.kinds.${value}`)}))}
          value={protocol.value}
          onChange={protocol.onChange}
        />
      )}
    </FormScreen>
  );
};

export default DeviceForm;
