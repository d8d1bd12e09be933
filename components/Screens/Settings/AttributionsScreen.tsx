import {useTranslation} from 'react-i18next';
import {useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import {useAsyncAction} from '../../Controls/useAsyncAction';

const WORKS = [
  {name: 'font', licenseUrl: 'https://openfontlicense.org/open-font-license-official-text/'},
  {name: 'icons', licenseUrl: 'https://creativecommons.org/licenses/by/4.0/'},
] as const;

const AttributionsScreen = () => {
  const {t} = useTranslation();
  const {links} = useServices();
  const {runAction, errorCode} = useAsyncAction();
  return (
    <Screen>
      <Section hint={t('attributions.trademarks')}>
        {WORKS.map(({name, licenseUrl}) => (
          <Row
            key={name}
            title={t(`attributions.${name}.title`)}
            subtitle={t(`attributions.${name}.text`)}
            onPress={() => runAction(() => links.openUrl(licenseUrl))}
          />
        ))}
      </Section>
      <ErrorNotice errorCode={errorCode} />
    </Screen>
  );
};

export default AttributionsScreen;
