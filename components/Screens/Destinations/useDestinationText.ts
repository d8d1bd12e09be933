import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {findRow} from '../../../lib/Helpers/rows';
import type {Destination} from '../../../types/records';
import {useRecords, useServices} from '../../App/servicesContext';

/** `null` when the keychain holds no key for `destination`. */
export function useMaskedKey(destination: Destination | null): string | null {
  const isMissing = useStore(useServices().records.missingSecrets, ({secretRefs}) =>
    secretRefs.includes(destination?.keyRef ?? ''),
  );
  return isMissing ? null : destination?.maskedKey ?? null;
}

/** The kind and the masked key, or what is needed to get a key. */
export function useDestinationSummary(destination: Destination): string {
  const {t} = useTranslation();
  const {kind, accountId, isKeyUsed} = destination;
  const platform = useRecords(records => findRow(records.accounts, accountId)?.platform);
  const maskedKey = useMaskedKey(destination);
  const kindName = kind === 'platform' ? platform : kind;
  return [
    kindName && t(`destinations.kinds.${kindName}`),
    maskedKey ?? t(`destinations.noKey.${kind}`),
    kind === 'perSession' && maskedKey && isKeyUsed && t('destinations.keyUsed'),
  ]
    .filter(Boolean)
    .join(' · ');
}
