import {faUserPlus} from '@fortawesome/free-solid-svg-icons/faUserPlus';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {PlatformAccount} from '../../../types/platforms';
import {useRecords, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import Row from '../../Controls/Row';
import Section from '../../Controls/Section';
import {PLATFORM_ICONS} from '../../Modals/ConnectPlatform/platformIcons';
import SignInNotice from '../../Modals/ConnectPlatform/SignInNotice';

const AccountsSection = () => {
  const {t} = useTranslation();
  const {navigate} = useNavigation();
  const {signOutAccount} = useServices().accounts;
  const accounts = useRecords(records => records.accounts);
  const [accountToSignOut, setAccountToSignOut] = useState<PlatformAccount | null>(null);
  return (
    <>
      <Section title={t('platforms.accounts')}>
        {accounts.map(account => (
          <Row
            key={account.id}
            icon={PLATFORM_ICONS[account.platform]}
            title={account.channelName}
            subtitle={t(`platforms.names.${account.platform}`)}
            trailing={
              <Button
                label={t('platforms.signOut')}
                aria-label={t('platforms.signOutNamed', {channelName: account.channelName})}
                variant="text"
                onPress={() => setAccountToSignOut(account)}
              />
            }
          />
        ))}
        {accounts.length === 0 && (
          <Row
            icon={faUserPlus}
            title={t('platforms.noAccounts')}
            subtitle={t('platforms.noAccountsHint')}
            onPress={() => navigate('Destinations')}
          />
        )}
      </Section>
      {accounts.map(({id}) => (
        <SignInNotice key={id} accountId={id} />
      ))}
      {accountToSignOut && (
        <ConfirmDialog
          title={t('platforms.signOutTitle', {channelName: accountToSignOut.channelName})}
          message={t('platforms.signOutMessage')}
          confirmLabel={t('platforms.signOut')}
          onConfirm={() => signOutAccount(accountToSignOut.id)}
          onClose={() => setAccountToSignOut(null)}
        />
      )}
    </>
  );
};

export default AccountsSection;
