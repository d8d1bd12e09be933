import {faBell} from '@fortawesome/free-solid-svg-icons/faBell';
import {zodResolver} from '@hookform/resolvers/zod';
import type {ComponentType} from 'react';
import {FormProvider, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {lightFormSchema, type LightSettings} from '../../../lib/Services/lights/lightFormSchema';
import {
  DEFAULT_PORTS,
  LIGHT_PROTOCOLS,
  type LightFormValues,
} from '../../../lib/Services/lights/lightFormValues';
import type {LightDraft} from '../../../lib/Services/lights/lights';
import type {LightProtocol} from '../../../types/lights';
import LocalNetworkNotice from '../../App/LocalNetworkNotice';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ChoiceGroup from '../../Controls/ChoiceGroup';
import ErrorNotice from '../../Controls/ErrorNotice';
import FormScreen from '../../Controls/FormScreen';
import Notice from '../../Controls/Notice';
import TextField from '../../Controls/TextField';
import {useCallProgressText} from '../../Screens/Lights/useCallProgressText';
import {useInputOptions} from '../../Screens/Lights/useInputOptions';
import ArbiterFields from './ArbiterFields';
import ChoiceField from './ChoiceField';
import HttpFields from './HttpFields';
import SocketTypeField from './SocketTypeField';
import TslFields from './TslFields';
import {useLightTest} from './useLightTest';

const PROTOCOL_FIELDS: Record<LightProtocol, ComponentType | null> = {
  tallyCue: SocketTypeField,
  wled: null,
  tallyArbiter: ArbiterFields,
  http: HttpFields,
  tsl: TslFields,
};

const TEST_TONES = {
  calling: 'info',
  confirmed: 'success',
  unconfirmed: 'info',
  unreachable: 'error',
} as const;

interface LightEditorProps {
  draft: LightDraft;
  isSaved: boolean;
}

const LightEditor = ({draft, isSaved}: LightEditorProps) => {
  const {t} = useTranslation();
  const {lights} = useServices();
  const form = useForm<LightFormValues, unknown, LightSettings>({
    defaultValues: draft.values,
    resolver: zodResolver(lightFormSchema),
  });
  const {control} = form;
  const protocol = useWatch({control, name: 'protocol'});
  const inputOptions = useInputOptions(draft.values.input);
  const {progress, testLight} = useLightTest(form, draft);
  const {title, detail} = useCallProgressText(progress);
  const ProtocolFields = PROTOCOL_FIELDS[protocol];

  const changeProtocol = (nextProtocol: LightProtocol) => {
    if (nextProtocol !== protocol) {
      const isInitial = nextProtocol === draft.values.protocol;
      const port = isInitial ? draft.values.port : String(DEFAULT_PORTS[nextProtocol]);
      form.setValue('protocol', nextProtocol, {shouldDirty: true});
      form.setValue('port', port, {shouldDirty: true});
      form.clearErrors();
    }
  };

  const deletion = {
    title: t('common.deleteNamed', {name: draft.values.name}),
    message: t('lightForm.deleteMessage'),
    onConfirm: () => lights.deleteLight(draft.lightId),
  };

  // The device choice takes no focus, so nothing scrolls its error into view.
  const footer = form.formState.errors.deviceId ? (
    <ErrorNotice errorCode="lightDeviceRequired" />
  ) : (
    progress && (
      <Notice
        tone={TEST_TONES[progress.status]}
        title={title}
        message={detail}
        isBusy={progress.status === 'calling'}
      />
    )
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        form={form}
        deletion={isSaved ? deletion : undefined}
        footer={footer}
        onSubmit={settings => lights.saveLight(draft, settings)}>
        <LocalNetworkNotice />
        <ChoiceGroup
          label={t('lightForm.kind')}
          hint={t(`lightForm.kindHints.${protocol}`)}
          options={LIGHT_PROTOCOLS.map(value => ({value, label: t(`lights.kinds.${value}`)}))}
          value={protocol}
          onChange={changeProtocol}
        />
        <TextField
          control={control}
          name="name"
          label={t('common.name')}
          autoCapitalize="sentences"
        />
        <TextField
          control={control}
          name="host"
          label={t('devices.address')}
          inputMode={protocol === 'http' || protocol === 'tallyArbiter' ? 'url' : 'decimal'}
        />
        <TextField control={control} name="port" label={t('lightForm.port')} inputMode="numeric" />
        {ProtocolFields && <ProtocolFields />}
        <ChoiceField
          name="input"
          label={t('lightForm.input')}
          hint={t('lightForm.inputHint')}
          options={[...inputOptions, {value: null, label: t('lightForm.noInput')}]}
        />
        <Button icon={faBell} label={t('lightForm.test')} variant="secondary" onPress={testLight} />
      </FormScreen>
    </FormProvider>
  );
};

export default LightEditor;
