import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import type {ColorName} from '../../styles/colors';
import {useColors} from '../../styles/theme';

interface SpinnerProps {
  color?: ColorName;
}

const Spinner = ({color = 'accent'}: SpinnerProps) => {
  const {t} = useTranslation();
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[color]} />;
};

export default Spinner;
