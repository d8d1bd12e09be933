import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LightDraft} from '../../../lib/Services/lights/lights';
import type {ScreenProps} from '../../App/routes';
import {useServices} from '../../App/servicesContext';
import ErrorNotice from '../../Controls/ErrorNotice';
import Screen from '../../Controls/Screen';
import Spinner from '../../Controls/Spinner';
import {useAsyncAction} from '../../Controls/useAsyncAction';
import LightEditor from './LightEditor';

/** Reads the keychain first, so that a failed read cannot be saved as an empty password. */
const LightForm = ({route}: ScreenProps<'LightForm'>) => {
  const {t} = useTranslation();
  const {lights} = useServices();
  const {runAction, errorCode} = useAsyncAction();
  const [draft, setDraft] = useState<LightDraft | null>(null);
  const loadDraft = useCallback(() => {
    runAction(() => lights.loadDraft(route.params).then(setDraft));
  }, [lights, route.params, runAction]);
  useEffect(loadDraft, [loadDraft]);

  if (draft) {
    return (
      <LightEditor
        key={draft.lightId}
        draft={draft}
        isSaved={draft.lightId === route.params.lightId}
      />
    );
  }
  return (
    <Screen>
      {errorCode ? (
        <ErrorNotice
          errorCode={errorCode}
          actions={[{label: t('common.retry'), onPress: loadDraft}]}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
};

export default LightForm;
