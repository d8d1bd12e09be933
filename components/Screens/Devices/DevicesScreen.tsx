import {faCirclePlus} from '@fortawesome/free-solid-svg-icons/faCirclePlus';
import {faNetworkWired} from '@fortawesome/free-solid-svg-icons/faNetworkWired';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {listUnsavedSwitchers} from '../../../lib/Services/devices/discoveredSwitchers';
import {formatSwitcherAddress} from '../../../lib/Services/devices/savedSwitchers';
import type {ScreenProps} from '../../App/routes';
import {usePreference, useRecords, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import EmptyState from '../../Controls/EmptyState';
import ErrorNotice from '../../Controls/ErrorNotice';
import Row from '../../Controls/Row';
import Screen from '../../Controls/Screen';
import Section from '../../Controls/Section';
import Spinner from '../../Controls/Spinner';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import DeviceNotices from './DeviceNotices';
import SavedDeviceRow from './SavedDeviceRow';

const DevicesScreen = ({navigation}: ScreenProps<'Devices'>) => {
  const {t} = useTranslation();
  const {switchers, discovery} = useServices();
  const savedSwitchers = useRecords(records => records.switchers);
  const {announcements} = useStore(discovery.store);
  const unsavedSwitchers = listUnsavedSwitchers(announcements, savedSwitchers);
  const activeSwitcherId = usePreference('activeSwitcherId');
  const {runAction, errorCode} = useAsyncAction();

  return (
    <Screen
      footer={
        <>
          <ErrorNotice errorCode={errorCode} />
          <Button
            icon={faPlus}
            label={t('devices.addByAddress')}
            onPress={() => navigation.navigate('DeviceForm', {})}
          />
        </>
      }>
      <DeviceNotices />
      {savedSwitchers.length + unsavedSwitchers.length === 0 && (
        <EmptyState
          icon={faNetworkWired}
          title={t('devices.emptyTitle')}
          message={t('devices.emptyMessage')}>
          <Spinner />
        </EmptyState>
      )}
      {savedSwitchers.length > 0 && (
        <Section title={t('devices.saved')} hint={t('devices.savedHint')}>
          {savedSwitchers.map(switcher => (
            <SavedDeviceRow
              key={switcher.id}
              switcher={switcher}
              isSelected={switcher.id === activeSwitcherId}
              onSelect={() => runAction(() => switchers.selectSwitcher(switcher.id))}
              onEdit={() => navigation.navigate('DeviceForm', {switcherId: switcher.id})}
            />
          ))}
        </Section>
      )}
      {unsavedSwitchers.length > 0 && (
        <Section title={t('devices.discovered')}>
          {unsavedSwitchers.map(device => (
            <Row
              key={device.uniqueIds[0]}
              icon={faCirclePlus}
              title={device.name}
              subtitle={formatSwitcherAddress({...device, protocol: 'atem'})}
              onPress={() => runAction(() => switchers.addDiscoveredSwitcher(device, true))}
            />
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default DevicesScreen;
