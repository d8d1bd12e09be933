import {faTriangleExclamation} from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import {useTranslation} from 'react-i18next';
import Header from '../App/Header';
import Button from '../Controls/Button';
import EmptyState from '../Controls/EmptyState';
import Screen from '../Controls/Screen';

interface FailureScreenProps {
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

const FailureScreen = ({title, message, actionLabel, onAction}: FailureScreenProps) => {
  const {t} = useTranslation();
  return (
    <>
      <Header title={t('common.appName')} />
      <Screen>
        <EmptyState icon={faTriangleExclamation} title={title} message={message}>
          <Button label={actionLabel} onPress={() => onAction()} />
        </EmptyState>
      </Screen>
    </>
  );
};

export default FailureScreen;
