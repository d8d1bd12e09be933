import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {findOpenBroadcast} from '../../../lib/Helpers/broadcasts';
import type {ConnectedAccount} from '../../../lib/Services/platforms/accounts';
import type {Platform} from '../../../types/platforms';
import {useRecords} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import Screen from '../../Controls/Screen';
import {useAnnouncement} from '../../Controls/useAnnouncement';
import {PLATFORM_ICONS} from './platformIcons';

interface ConnectedScreenProps extends ConnectedAccount {
  platform: Platform;
}

const ConnectedScreen = ({
  platform,
  accountId,
  destinationId,
  channelName,
}: ConnectedScreenProps) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const hasOpenBroadcast = useRecords(({broadcasts}) => !!findOpenBroadcast(broadcasts, accountId));
  const title = t('platforms.connected', {platform: t(`platforms.names.${platform}`)});
  const nextStep =
    platform === 'youtube' && !hasOpenBroadcast
      ? ({name: 'NewBroadcast', params: {accountId}} as const)
      : ({name: 'SendToDevice', params: {destinationId}} as const);
  useAnnouncement(title);
  return (
    <Screen
      footer={
        <>
          <Button
            label={t(`screens.${nextStep.name}`)}
            onPress={() =>
              navigation.dispatch(StackActions.replace(nextStep.name, nextStep.params))
            }
          />
          <Button label={t('common.done')} variant="secondary" onPress={navigation.goBack} />
        </>
      }>
      <EmptyState
        icon={PLATFORM_ICONS[platform]}
        title={title}
        message={t('platforms.connectedMessage', {channelName})}
      />
    </Screen>
  );
};

export default ConnectedScreen;
