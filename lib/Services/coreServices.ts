import type {i18n} from 'i18next';
import type {Adapters} from '../../types/adapters';
import type {AppConfig} from '../../types/config';
import {createDiscoveryService, type DiscoveryService} from './discovery';
import {createLifecycleService, type LifecycleService} from './lifecycle';
import {createLocalization} from './localization';
import {createPhoneStatusService, type PhoneStatusService} from './phoneStatus';
import {createPreferenceService, type PreferenceService} from './preferences';
import {createRecordService, type RecordService} from './records';

/** The services that every feature builds on. */
export interface CoreServices {
  config: AppConfig;
  records: RecordService;
  preferences: PreferenceService;
  lifecycle: LifecycleService;
  phoneStatus: PhoneStatusService;
  discovery: DiscoveryService;
  localization: i18n;
}

export function createCoreServices(
  {network, storage, system}: Adapters,
  config: AppConfig,
): CoreServices {
  const records = createRecordService(storage);
  const preferences = createPreferenceService(storage.preferences);
  const lifecycle = createLifecycleService({...storage, records, preferences});
  const phoneStatus = createPhoneStatusService({...network, ...system, lifecycle});
  const discovery = createDiscoveryService({mdns: network.mdns, lifecycle, phoneStatus});
  const localization = createLocalization({locale: system.locale, preferences, phoneStatus});
  return {config, records, preferences, lifecycle, phoneStatus, discovery, localization};
}
