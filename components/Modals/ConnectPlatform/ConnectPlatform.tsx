import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ConnectedAccount} from '../../../lib/Services/platforms/accounts';
import type {UserCodePrompt} from '../../../types/platforms';
import type {ScreenProps} from '../../App/routes';
import {useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import ErrorNotice from '../../Controls/ErrorNotice';
import Screen from '../../Controls/Screen';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import ConnectedScreen from './ConnectedScreen';
import InternetNotice from './InternetNotice';
import {PLATFORM_ICONS} from './platformIcons';
import {useHasInternet} from './useHasInternet';
import UserCodePanel from './UserCodePanel';

const ConnectPlatform = ({navigation, route}: ScreenProps<'ConnectPlatform'>) => {
  const {platform} = route.params;
  const {t} = useTranslation();
  const {accounts, config} = useServices();
  const {runAction, isPending, errorCode} = useAsyncAction();
  const [prompt, setPrompt] = useState<UserCodePrompt | null>(null);
  const [account, setAccount] = useState<ConnectedAccount | null>(null);
  const hasClientId = Boolean(config[platform].clientId);
  const canConnect = useHasInternet() && hasClientId;
  const [startsOnMount] = useState(canConnect);
  const names = {platform: t(`platforms.names.${platform}`)};

  const connectAccount = useCallback(
    () =>
      runAction(async signal => {
        setPrompt(null);
        setAccount(await accounts.connectAccount(platform, {onUserCode: setPrompt, signal}));
      }),
    [accounts, platform, runAction],
  );

  useEffect(() => {
    if (startsOnMount) {
      connectAccount();
    }
  }, [connectAccount, startsOnMount]);

  if (account) {
    return <ConnectedScreen platform={platform} {...account} />;
  }
  return (
    <Screen
      footer={
        isPending ? (
          <>
            <Button label={t('common.cancel')} variant="secondary" onPress={navigation.goBack} />
            <Button label={t('platforms.waiting', names)} isBusy />
          </>
        ) : (
          <>
            <ErrorNotice errorCode={hasClientId ? errorCode : 'clientIdMissing'} />
            <Button
              label={errorCode ? t('common.retry') : t('platforms.connect', names)}
              disabled={!canConnect}
              onPress={connectAccount}
            />
          </>
        )
      }>
      <InternetNotice />
      {isPending && prompt && <UserCodePanel prompt={prompt} />}
      <EmptyState
        icon={PLATFORM_ICONS[platform]}
        title={names.platform}
        message={t(`platforms.purposes.${platform}`)}
      />
    </Screen>
  );
};

export default ConnectPlatform;
