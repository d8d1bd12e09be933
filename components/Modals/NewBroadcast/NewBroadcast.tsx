import {faList} from '@fortawesome/free-solid-svg-icons/faList';
import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../../lib/Helpers/rows';
import {
  createBroadcastFormSchema,
  type BroadcastFormValues,
} from '../../../lib/Services/platforms/broadcastForm';
import {VISIBILITIES} from '../../../types/platforms';
import type {ScreenProps} from '../../App/routes';
import {usePreference, useRecords, useServices} from '../../App/servicesContext';
import ChoiceGroup from '../../Controls/ChoiceGroup';
import FormScreen from '../../Controls/FormScreen';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import InternetNotice from '../ConnectPlatform/InternetNotice';
import SignInNotice from '../ConnectPlatform/SignInNotice';
import {useHasInternet} from '../ConnectPlatform/useHasInternet';
import ScheduleField from './ScheduleField';
import TemplatePicker from './TemplatePicker';
import TitleField from './TitleField';

const NewBroadcast = ({navigation, route}: ScreenProps<'NewBroadcast'>) => {
  const {accountId} = route.params;
  const {t, i18n} = useTranslation();
  const {broadcasts} = useServices();
  const hasInternet = useHasInternet();
  const account = useRecords(({accounts}) => findRow(accounts, accountId));
  const firstTemplateText = useRecords(({templates}) => templates[0]?.text ?? '');
  const broadcastIdRef = useRef('');
  const form = useForm<BroadcastFormValues>({
    resolver: zodResolver(createBroadcastFormSchema(i18n.language)),
    defaultValues: {
      title: usePreference('lastBroadcastTitle') || firstTemplateText,
      visibility: usePreference('lastBroadcastVisibility'),
      scheduledAt: null,
    },
  });
  const {control} = form;
  const scheduledAt = useWatch({control, name: 'scheduledAt'});
  const {field: visibility} = useController({control, name: 'visibility'});

  return (
    <FormScreen
      form={form}
      submitLabel={t('broadcast.create')}
      isSubmitDisabled={!hasInternet || account?.status !== 'connected'}
      isCancellable
      onSubmit={async (values, signal) => {
        broadcastIdRef.current = await broadcasts.createBroadcast(accountId, values, signal);
      }}
      onSubmitted={() =>
        navigation.replace('BroadcastReady', {broadcastId: broadcastIdRef.current})
      }>
      <InternetNotice />
      <SignInNotice accountId={accountId} />
      <Section layout="plain">
        <TitleField control={control} name="title" date={scheduledAt} />
        <TemplatePicker onSelect={text => form.setValue('title', text, {shouldValidate: true})} />
      </Section>
      <ChoiceGroup
        label={t('broadcast.visibility')}
        hint={t(`broadcast.visibilityHints.${visibility.value}`)}
        options={VISIBILITIES.map(value => ({value, label: t(`broadcast.visibilities.${value}`)}))}
        value={visibility.value}
        onChange={visibility.onChange}
      />
      <ScheduleField control={control} />
      <Section>
        <Row
          icon={faList}
          title={t('broadcast.chooseExisting')}
          subtitle={account?.channelName}
          onPress={() => navigation.replace('ChooseBroadcast', {accountId})}
        />
      </Section>
    </FormScreen>
  );
};

export default NewBroadcast;
