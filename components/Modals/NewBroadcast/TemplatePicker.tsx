import {faFileLines} from '@fortawesome/free-solid-svg-icons/faFileLines';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRecords} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import Sheet from '../../Controls/Sheet';

interface TemplatePickerProps {
  onSelect(text: string): void;
}

/** The list is mounted only while it is open, so its length does not affect the form. */
const TemplatePicker = ({onSelect}: TemplatePickerProps) => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const templates = useRecords(records => records.templates);
  const [isOpen, setIsOpen] = useState(false);
  const isEmpty = templates.length === 0;

  const selectTemplate = (text: string) => {
    setIsOpen(false);
    onSelect(text);
  };
  const openEditor = () => {
    setIsOpen(false);
    isEmpty ? navigate('TemplateForm', {}) : navigate('Templates');
  };

  return (
    <>
      <Button
        label={t('templates.use')}
        icon={faFileLines}
        variant="secondary"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('screens.Templates')}
          message={isEmpty ? t('templates.emptyMessage') : undefined}
          onClose={() => setIsOpen(false)}>
          {!isEmpty && (
            <Section>
              {templates.map(({id, text}) => (
                <Row key={id} title={text} onPress={() => selectTemplate(text)} />
              ))}
            </Section>
          )}
          <Button
            label={t(isEmpty ? 'templates.add' : 'templates.edit')}
            variant="secondary"
            onPress={openEditor}
          />
        </Sheet>
      )}
    </>
  );
};

export default TemplatePicker;
