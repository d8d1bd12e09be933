import {zodResolver} from '@hookform/resolvers/zod';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../lib/Helpers/rows';
import {splitServerUrl} from '../../lib/Helpers/streamSettings';
import {trimInput} from '../../lib/Helpers/textInput';
import {
  createDestinationSchema,
  CUSTOM_KINDS,
  type DestinationFields,
  type DestinationValues,
} from '../../lib/Services/stream/destinationSchema';
import type {ScreenProps} from '../App/routes';
import {useRecords, useServices} from '../App/servicesContext';
import ChoiceGroup from '../Controls/ChoiceGroup';
import FormScreen from '../Controls/FormScreen';
import Notice from '../Controls/Notice';
import TextField from '../Controls/TextField';
import {useMaskedKey} from '../Screens/Destinations/useDestinationText';

const DestinationForm = ({route: {params}}: ScreenProps<'DestinationForm'>) => {
  const {t} = useTranslation();
  const {destinations} = useServices();
  const destination = useRecords(records => findRow(records.destinations, params.destinationId));
  const maskedKey = useMaskedKey(destination);
  const form = useForm<DestinationFields, unknown, DestinationValues>({
    resolver: (fields, ...rest) =>
      zodResolver(createDestinationSchema(fields, maskedKey ? destination : null))(fields, ...rest),
    defaultValues: {
      label: destination?.label ?? '',
      kind: destination?.kind === 'perSession' ? 'perSession' : 'fixed',
      captureUrl: destination?.captureUrl ?? '',
      serverUrl: destination?.serverUrl ?? '',
      streamKey: '',
    },
  });
  const {control} = form;
  const kind = useController({control, name: 'kind'}).field;
  const [serverUrl, streamKey] = useWatch({control, name: ['serverUrl', 'streamKey']});
  const urlParts = trimInput(streamKey) === '' ? splitServerUrl(serverUrl) : null;
  const isPerSession = kind.value === 'perSession';

  const applyUrlParts = (parts: NonNullable<typeof urlParts>) => {
    form.setValue('serverUrl', parts.serverUrl, {shouldDirty: true});
    form.setValue('streamKey', parts.streamKey, {shouldDirty: true});
    form.trigger(['serverUrl', 'streamKey']);
  };

  return (
    <FormScreen
      form={form}
      onSubmit={values => destinations.saveDestination(values, destination?.id)}
      deletion={
        destination
          ? {
              title: t('common.deleteNamed', {name: destination.label}),
              message: t('destinations.deleteMessage'),
              onConfirm: () => destinations.deleteDestination(destination.id),
            }
          : undefined
      }>
      <TextField
        control={control}
        name="label"
        label={t('destinations.label')}
        autoCapitalize="sentences"
      />
      <ChoiceGroup
        label={t('destinations.kind')}
        hint={t(`destinations.kindHints.${kind.value}`)}
        options={CUSTOM_KINDS.map(value => ({value, label: t(`destinations.kinds.${value}`)}))}
        value={kind.value}
        onChange={kind.onChange}
      />
      {isPerSession && (
        <TextField
          control={control}
          name="captureUrl"
          label={t('destinations.captureUrl')}
          hint={t('destinations.captureUrlHint')}
          inputMode="url"
        />
      )}
      <TextField
        control={control}
        name="serverUrl"
        label={t('destinations.serverUrl')}
        hint={isPerSession ? t('destinations.optionalHint') : undefined}
        placeholder={t('destinations.serverUrlPlaceholder')}
        inputMode="url"
      />
      {urlParts && (
        <Notice
          tone="info"
          message={t('destinations.splitOffer')}
          actions={[{label: t('destinations.split'), onPress: () => applyUrlParts(urlParts)}]}
        />
      )}
      <TextField
        isSecret
        control={control}
        name="streamKey"
        label={t('destinations.streamKey')}
        hint={t(maskedKey ? 'destinations.keepKeyHint' : 'destinations.streamKeyHint')}
        placeholder={maskedKey ?? undefined}
      />
    </FormScreen>
  );
};

export default DestinationForm;
