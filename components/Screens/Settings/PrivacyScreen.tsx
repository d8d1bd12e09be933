import {useTranslation} from 'react-i18next';
import AppText from '../../Controls/AppText';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';

const TOPICS = ['collection', 'storage', 'network', 'deletion'] as const;

const PrivacyScreen = () => {
  const {t} = useTranslation();
  return (
    <Screen>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`privacy.${topic}.title`)} layout="padded">
          <AppText>{t(`privacy.${topic}.text`)}</AppText>
        </Section>
      ))}
    </Screen>
  );
};

export default PrivacyScreen;
