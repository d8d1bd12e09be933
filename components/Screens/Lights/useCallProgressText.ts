import {useTranslation} from 'react-i18next';
import type {CallProgress} from '../../../types/lights';

interface CallProgressText {
  title?: string;
  detail?: string;
}

/** Without `progress`, both texts are undefined. */
export function useCallProgressText(progress?: CallProgress | null): CallProgressText {
  const {t} = useTranslation();
  if (!progress) {
    return {};
  }
  const title = t(`lightCall.status.${progress.status}`);
  if (progress.status === 'unreachable') {
    return {title, detail: t(`lightCall.causes.${progress.cause}`)};
  }
  return progress.status === 'unconfirmed'
    ? {title, detail: t('lightCall.cannotConfirm')}
    : {title};
}
