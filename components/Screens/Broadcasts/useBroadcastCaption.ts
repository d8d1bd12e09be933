import {useTranslation} from 'react-i18next';
import {formatDateTime} from '../../../lib/Helpers/formatting';
import type {BroadcastSummary} from '../../../types/platforms';

/** Returns a function that formats a broadcast's start time and visibility as one line. */
export function useBroadcastCaption(): (broadcast: BroadcastSummary) => string {
  const {t, i18n} = useTranslation();
  return ({scheduledAt, visibility}) =>
    [
      scheduledAt && formatDateTime(new Date(scheduledAt), i18n.language),
      t(`broadcast.visibilities.${visibility}`),
    ]
      .filter(Boolean)
      .join(' · ');
}
