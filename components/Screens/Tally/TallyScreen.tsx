import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import {useCallback, useLayoutEffect} from 'react';
import type {TabParams} from '../../App/routes';
import {useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import TallyArea from './TallyArea';
import TallyHeaderButtons from './TallyHeaderButtons';
import TallyWarningStrip from './TallyWarningStrip';

const TallyScreen = ({navigation}: BottomTabScreenProps<TabParams, 'Tally'>) => {
  const {updatePreferences} = useServices().preferences;
  const {runAction, errorCode} = useAsyncAction();
  const headerRight = useCallback(
    () => <TallyHeaderButtons onChange={changes => runAction(() => updatePreferences(changes))} />,
    [runAction, updatePreferences],
  );
  useLayoutEffect(() => navigation.setOptions({headerRight}), [navigation, headerRight]);

  return (
    <>
      <ErrorNotice errorCode={errorCode} />
      <TallyWarningStrip />
      <TallyArea />
    </>
  );
};

export default TallyScreen;
