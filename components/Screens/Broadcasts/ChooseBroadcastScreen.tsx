import {faCalendarDay} from '@fortawesome/free-solid-svg-icons/faCalendarDay';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {findRow} from '../../../lib/Helpers/rows';
import type {BroadcastSummary} from '../../../types/platforms';
import type {ScreenProps} from '../../App/routes';
import {useRecords, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import ErrorNotice from '../../Controls/ErrorNotice';
import Notice from '../../Controls/Notice';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import InternetNotice from '../../Modals/ConnectPlatform/InternetNotice';
import SignInNotice from '../../Modals/ConnectPlatform/SignInNotice';
import {useHasInternet} from '../../Modals/ConnectPlatform/useHasInternet';
import BroadcastStateChip from './BroadcastStateChip';
import {useBroadcastCaption} from './useBroadcastCaption';

const ChooseBroadcastScreen = ({navigation, route}: ScreenProps<'ChooseBroadcast'>) => {
  const {accountId} = route.params;
  const {t} = useTranslation();
  const {broadcasts} = useServices();
  const formatCaption = useBroadcastCaption();
  const {runAction, isPending, errorCode} = useAsyncAction();
  const [summaries, setSummaries] = useState<BroadcastSummary[] | null>(null);
  const account = useRecords(({accounts}) => findRow(accounts, accountId));
  const isAvailable = useHasInternet() && account?.status === 'connected';

  const loadBroadcasts = useCallback(
    () =>
      runAction(signal => broadcasts.listChannelBroadcasts(accountId, signal).then(setSummaries)),
    [accountId, broadcasts, runAction],
  );
  useEffect(() => {
    if (isAvailable) {
      loadBroadcasts();
    }
  }, [isAvailable, loadBroadcasts]);

  const chooseBroadcast = ({remoteBroadcastId}: BroadcastSummary) =>
    runAction(async signal => {
      const broadcastId = await broadcasts.chooseBroadcast(accountId, remoteBroadcastId, signal);
      navigation.replace('BroadcastReady', {broadcastId});
    });

  return (
    <Screen
      footer={
        isPending ? (
          <>
            <Notice
              tone="info"
              isBusy
              title={t('platforms.waiting', {platform: t('platforms.names.youtube')})}
            />
            <Button label={t('common.cancel')} variant="secondary" onPress={navigation.goBack} />
          </>
        ) : (
          <>
            {isAvailable && (
              <ErrorNotice
                errorCode={errorCode}
                actions={[{label: t('common.retry'), onPress: loadBroadcasts}]}
              />
            )}
            <Button
              label={t('screens.NewBroadcast')}
              icon={faPlus}
              variant="secondary"
              onPress={() => navigation.replace('NewBroadcast', {accountId})}
            />
          </>
        )
      }>
      <InternetNotice />
      <SignInNotice accountId={accountId} />
      {summaries?.length === 0 && (
        <EmptyState
          icon={faCalendarDay}
          title={t('broadcast.emptyTitle')}
          message={t('broadcast.emptyMessage')}
        />
      )}
      {summaries && summaries.length > 0 && (
        <Section title={account?.channelName}>
          {summaries.map(summary => (
            <Row
              key={summary.remoteBroadcastId}
              title={summary.title}
              subtitle={formatCaption(summary)}
              disabled={isPending || !isAvailable}
              onPress={() => chooseBroadcast(summary)}>
              {summary.state === 'live' && <BroadcastStateChip state="live" />}
            </Row>
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default ChooseBroadcastScreen;
