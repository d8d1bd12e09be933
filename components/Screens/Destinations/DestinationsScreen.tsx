import {faPaperPlane} from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import {faPlus} from '@fortawesome/free-solid-svg-icons/faPlus';
import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Destination} from '../../../types/records';
import type {ScreenProps} from '../../App/routes';
import {useActiveDestination, useRecords, useServices} from '../../App/servicesContext';
import Button from '../../Controls/Button';
import ConfirmDialog from '../../Controls/ConfirmDialog';
import EmptyState from '../../Controls/EmptyState';
import ErrorNotice from '../../Controls/ErrorNotice';
import Screen from '../../Controls/Screen';
import Sheet from '../../Controls/Sheet';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import AddDestinationButtons from './AddDestinationButtons';
import DestinationList from './DestinationList';

const DestinationsScreen = ({navigation}: ScreenProps<'Destinations'>) => {
  const {t} = useTranslation();
  const {destinations} = useServices();
  const isEmpty = useRecords(records => records.destinations.length === 0);
  const activeDestination = useActiveDestination();
  const {runAction, errorCode} = useAsyncAction();
  const [isAdding, setIsAdding] = useState(false);
  const [rowToDelete, setRowToDelete] = useState<Destination | null>(null);

  const footer = (
    <>
      <ErrorNotice errorCode={errorCode} />
      <Button
        variant="secondary"
        icon={faPlus}
        label={t('destinations.add')}
        onPress={() => setIsAdding(true)}
      />
      {activeDestination && (
        <Button
          icon={faPaperPlane}
          label={t('screens.SendToDevice')}
          onPress={() => navigation.navigate('SendToDevice', {destinationId: activeDestination.id})}
        />
      )}
    </>
  );

  return (
    <>
      <Screen isScrollable={isEmpty} footer={!isEmpty && footer}>
        {isEmpty ? (
          <EmptyState
            icon={faTowerBroadcast}
            title={t('destinations.add')}
            message={t('destinations.emptyMessage')}>
            <AddDestinationButtons />
          </EmptyState>
        ) : (
          <DestinationList runAction={runAction} onDelete={setRowToDelete} />
        )}
      </Screen>
      {isAdding && (
        <Sheet title={t('destinations.add')} onClose={() => setIsAdding(false)}>
          <AddDestinationButtons onChosen={() => setIsAdding(false)} />
        </Sheet>
      )}
      {rowToDelete && (
        <ConfirmDialog
          title={t('common.deleteNamed', {name: rowToDelete.label})}
          message={t(
            rowToDelete.accountId
              ? 'destinations.deleteAccountMessage'
              : 'destinations.deleteMessage',
          )}
          confirmLabel={t('common.delete')}
          onConfirm={() => destinations.deleteDestination(rowToDelete.id)}
          onClose={() => setRowToDelete(null)}
        />
      )}
    </>
  );
};

export default DestinationsScreen;
