import {faArrowUpRightFromSquare} from '@fortawesome/free-solid-svg-icons/faArrowUpRightFromSquare';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {UserCodePrompt} from '../../../types/platforms';
import {useServices} from '../../App/servicesContext';
import AppText from '../../Controls/AppText';
import Button from '../../Controls/Button';
import ErrorNotice from '../../Controls/ErrorNotice';
import Section from '../../Controls/Section';
import {useAsyncAction} from '../../Controls/useAsyncAction';

interface UserCodePanelProps {
  prompt: UserCodePrompt;
}

const UserCodePanel = ({prompt}: UserCodePanelProps) => {
  const {t} = useTranslation();
  const {links} = useServices();
  const {runAction, errorCode} = useAsyncAction();
  return (
    <Section title={t('platforms.userCode')} hint={t('platforms.userCodeHint')} layout="padded">
      <AppText selectable variant="title" style={styles.code}>
        {prompt.userCode}
      </AppText>
      <Button
        label={t('platforms.openTwitch')}
        icon={faArrowUpRightFromSquare}
        variant="secondary"
        onPress={() => runAction(() => links.openUrl(prompt.verificationUrl))}
      />
      {errorCode && <ErrorNotice errorCode={errorCode} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  code: {textAlign: 'center', letterSpacing: 4},
});

export default UserCodePanel;
