import {z} from 'zod';
import {createStore} from 'zustand/vanilla';
import type {PreferencesAdapter} from '../../types/adapters/storage';
import type {ReadonlyStore} from '../../types/store';
import {rethrowAs} from '../Helpers/appError';
import {parseJson} from '../Helpers/json';
import {createSerialQueue} from '../Helpers/serialQueue';

const STORAGE_KEY = 'preferences';

const optionalId = z.string().nullable().catch(null);

/** A missing or invalid field takes its default, so adding a field needs no migration. */
const preferencesSchema = z.object({
  isOnboardingComplete: z.boolean().catch(false),
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  language: z.enum(['system', 'en', 'de']).catch('system'),
  activeSwitcherId: optionalId,
  /** The device chosen in Send; `null` selects the active switcher. */
  activeEncoderId: optionalId,
  activeDestinationId: optionalId,
  tallyInputId: z.number().nullable().catch(null),
  isSoundEnabled: z.boolean().catch(true),
  isVibrationEnabled: z.boolean().catch(true),
  isLockedTallyEnabled: z.boolean().catch(true),
  lightIdByInput: z.record(z.string(), z.string()).catch({}),
  isReceivingCalls: z.boolean().catch(false),
  phoneName: z.string().catch(''),
  /** Stable id in this phone's mDNS announcement. */
  phoneId: optionalId,
  lastBroadcastTitle: z.string().catch(''),
  lastBroadcastVisibility: z.enum(['public', 'unlisted', 'private']).catch('unlisted'),
  /** Inserts that YouTube may have carried out although no broadcast row was stored. */
  pendingBroadcastInserts: z
    .array(z.object({accountId: z.string(), title: z.string(), scheduledAt: z.string()}))
    .catch([]),
});

export type Preferences = z.infer<typeof preferencesSchema>;

type PreferenceUpdate = Partial<Preferences> | ((current: Preferences) => Partial<Preferences>);

export interface PreferenceService {
  /** Holds only what has been saved. */
  store: ReadonlyStore<Preferences>;
  loadPreferences(): Promise<void>;
  updatePreferences(update: PreferenceUpdate): Promise<void>;
  deletePreferences(): Promise<void>;
}

export function createPreferenceService(adapter: PreferencesAdapter): PreferenceService {
  const defaults = preferencesSchema.parse({});
  const store = createStore<Preferences>(() => defaults);
  const enqueueTask = createSerialQueue();

  return {
    store,
    async loadPreferences() {
      const storedText = await adapter.getItem(STORAGE_KEY).catch(rethrowAs('databaseUnreadable'));
      store.setState(parseJson(storedText ?? '', preferencesSchema) ?? defaults);
    },
    updatePreferences: update =>
      enqueueTask(async () => {
        const current = store.getState();
        const next = {...current, ...(typeof update === 'function' ? update(current) : update)};
        await adapter.setItem(STORAGE_KEY, JSON.stringify(next)).catch(rethrowAs('saveFailed'));
        store.setState(next);
      }),
    deletePreferences: () =>
      enqueueTask(async () => {
        await adapter.clearItems().catch(rethrowAs('saveFailed'));
        store.setState(defaults);
      }),
  };
}
