import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {appendDatePlaceholder, parseTemplateText} from '../../lib/Helpers/broadcastTitle';
import {findRow} from '../../lib/Helpers/rows';
import {createFieldSchema} from '../../lib/Helpers/textInput';
import type {ScreenProps} from '../App/routes';
import {useServices} from '../App/servicesContext';
import Button from '../Controls/Button';
import FormScreen from '../Controls/FormScreen';
import TitleField from './NewBroadcast/TitleField';

const TemplateForm = ({route}: ScreenProps<'TemplateForm'>) => {
  const {t, i18n} = useTranslation();
  const {records, templates} = useServices();
  // Read once, so that the form does not change while it slides away after Delete.
  const [template] = useState(() =>
    findRow(records.store.getState().templates, route.params.templateId),
  );
  const schema = z.object({
    text: createFieldSchema(text => parseTemplateText(text, i18n.language)),
  });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {text: template?.text ?? ''},
  });
  const deletion = template && {
    title: t('common.deleteNamed', {name: template.text}),
    message: t('templates.deleteMessage'),
    onConfirm: () => templates.deleteTemplate(template.id),
  };

  return (
    <FormScreen
      form={form}
      deletion={deletion ?? undefined}
      onSubmit={({text}) => templates.saveTemplate(text, template?.id)}>
      <TitleField control={form.control} name="text" />
      <Button
        label={t('templates.addDate')}
        icon={faCalendarDay}
        variant="secondary"
        onPress={() =>
          form.setValue('text', appendDatePlaceholder(form.getValues('text')), {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </FormScreen>
  );
};

export default TemplateForm;
