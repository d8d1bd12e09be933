import type {TFunction} from 'i18next';
import type {IncomingCall} from '../../../types/lights';
import {getInputName} from '../../Helpers/switcherSnapshot';
import type {TallyStatus} from './tallyStatus';

export function getTallyInputName({input, inputId}: TallyStatus, t: TFunction): string | null {
  if (inputId === null) {
    return null;
  }
  return input ? getInputName(input) : t('tally.inputNumber', {inputId});
}

export function getCallTitle({callerNames}: IncomingCall, t: TFunction): string {
  const callerName = callerNames.join(', ');
  return callerName ? t('incomingCall.namedTitle', {callerName}) : t('incomingCall.title');
}
