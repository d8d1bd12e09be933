import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '../../App/routes';
import {useRecords} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';

const TemplatesScreen = ({navigation}: ScreenProps<'Templates'>) => {
  const {t} = useTranslation();
  const templates = useRecords(records => records.templates);
  const openForm = (templateId?: string) => navigation.navigate('TemplateForm', {templateId});
  return (
    <Screen footer={<Button label={t('templates.add')} icon={faPlus} onPress={() => openForm()} />}>
      {templates.length === 0 ? (
        <EmptyState
          icon={faFileLines}
          title={t('templates.emptyTitle')}
          message={t('templates.emptyMessage')}
        />
      ) : (
        <Section hint={t('broadcast.titleHint')}>
          {templates.map(({id, text}) => (
            <Row key={id} title={text} onPress={() => openForm(id)} />
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default TemplatesScreen;
