import type {FallbackProps} from 'react-error-boundary';
import {useTranslation} from 'react-i18next';
import FailureScreen from './FailureScreen';

const RenderErrorScreen = ({resetErrorBoundary}: FallbackProps) => {
  const {t} = useTranslation();
  return (
    <FailureScreen
      title={t('failure.renderTitle')}
      message={t('failure.renderMessage')}
      actionLabel={t('failure.backToStart')}
      onAction={resetErrorBoundary}
    />
  );
};

export default RenderErrorScreen;
