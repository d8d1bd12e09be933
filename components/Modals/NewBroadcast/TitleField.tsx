import {useWatch, type Control, type FieldPath, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {previewTitle} from '../../../lib/Helpers/broadcastTitle';
import TextField from '../../Controls/TextField';

interface TitleFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The day that `{date}` stands for; today by default. */
  date?: Date | null;
}

const TitleField = <Values extends FieldValues, Output>({
  date,
  ...field
}: TitleFieldProps<Values, Output>) => {
  const {t, i18n} = useTranslation();
  const title = previewTitle(useWatch(field), date ?? new Date(), i18n.language);
  return (
    <TextField
      {...field}
      label={t('broadcast.title')}
      hint={title ? t('broadcast.titlePreview', {title}) : t('broadcast.titleHint')}
      autoCapitalize="sentences"
    />
  );
};

export default TitleField;
