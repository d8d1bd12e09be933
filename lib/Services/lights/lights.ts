import {v4 as createUuid} from 'uuid';
import type {
  ArbiterDevice,
  CallContext,
  CallResult,
  TallyLight,
  UnreachableResult,
} from '../../../types/lights';
import type {Endpoint} from '../../../types/transport';
import {listArbiterDevices} from '../../Apis/lights/tallyArbiter';
import {findRow, removeRow, upsertRow} from '../../Helpers/rows';
import type {CoreServices} from '../coreServices';
import {callTallyLight} from '../lightCall';
import {runDriverOperation} from './driverOperation';
import {
  findAnnouncementAt,
  listAnnouncedLights,
  resolveLight,
  type LightAddress,
} from './lightDiscovery';
import type {LightSettings} from './lightFormSchema';
import {getLightFormValues, type LightFormValues} from './lightFormValues';
import {getInputKey, selectLightForInput} from './lightSelection';

/** What a form starts from: a saved light, an announced one, or nothing. */
export interface LightDraft {
  lightId: string;
  values: LightFormValues;
  /** Its `uniqueId` is kept unless the user changes the protocol, host or port. */
  initialAddress: LightAddress | null;
  /** The input for which a new light was requested. */
  requestingInputId?: number;
}

export interface LightService {
  loadDraft(source: {
    lightId?: string;
    announcementId?: string;
    inputId?: number;
  }): Promise<LightDraft>;
  saveLight(draft: LightDraft, settings: LightSettings): Promise<void>;
  /** Calls the light without storing anything. */
  testLight(draft: LightDraft, settings: LightSettings): Promise<CallResult>;
  deleteLight(lightId: string): Promise<void>;
  /** Remembers which light a press calls while `inputId` is shown. */
  chooseLight(inputId: number | null, lightId: string): Promise<void>;
  listArbiterDevices(
    server: Endpoint,
    signal: AbortSignal,
  ): Promise<ArbiterDevice[] | UnreachableResult>;
}

export function createLightService({
  records,
  preferences,
  discovery,
  getCallContext,
}: Pick<CoreServices, 'records' | 'preferences' | 'discovery'> & {
  getCallContext(): CallContext;
}): LightService {
  const getAnnouncements = () => discovery.store.getState().announcements;

  function createLight(
    {lightId, initialAddress}: LightDraft,
    {password, ...settings}: LightSettings,
    addSecret: (secret: string) => string,
  ): TallyLight {
    const isSameAddress =
      settings.protocol === initialAddress?.protocol &&
      settings.host === initialAddress.host &&
      settings.port === initialAddress.port;
    const announcedId = findAnnouncementAt(settings, getAnnouncements())?.uniqueId;
    return {
      ...settings,
      ...(password ? {passwordRef: addSecret(password)} : {}),
      id: lightId,
      uniqueId: (isSameAddress && initialAddress.uniqueId) || announcedId || null,
    };
  }

  function chooseLight(inputId: number | null, lightId: string): Promise<void> {
    return preferences.updatePreferences(({lightIdByInput}) => ({
      lightIdByInput: {...lightIdByInput, [getInputKey(inputId)]: lightId},
    }));
  }

  return {
    async loadDraft({lightId, announcementId, inputId}) {
      const savedLight = findRow(records.store.getState().lights, lightId);
      if (!savedLight) {
        const announcedLight = findRow(listAnnouncedLights(getAnnouncements()), announcementId);
        return {
          lightId: createUuid(),
          values: getLightFormValues({...announcedLight, input: inputId}),
          initialAddress: announcedLight,
          requestingInputId: inputId,
        };
      }
      const light = resolveLight(savedLight, getAnnouncements()) ?? savedLight;
      const password =
        'passwordRef' in light && light.passwordRef && (await records.getSecret(light.passwordRef));
      const values = {...getLightFormValues(light), password: password || ''};
      return {lightId: light.id, values, initialAddress: light};
    },
    async saveLight(draft, settings) {
      await records.updateRecords(({lights}, addSecret) => ({
        lights: upsertRow(lights, createLight(draft, settings, addSecret)),
      }));
      const {requestingInputId} = draft;
      const {lights} = records.store.getState();
      const {lightIdByInput} = preferences.store.getState();
      if (
        settings.input === null &&
        requestingInputId !== undefined &&
        !selectLightForInput(lights, lightIdByInput, requestingInputId)
      ) {
        await chooseLight(requestingInputId, draft.lightId);
      }
    },
    async testLight(draft, settings) {
      const light = resolveLight(
        createLight(draft, settings, () => 'unsaved'),
        getAnnouncements(),
      );
      return light
        ? callTallyLight(light, {
            ...getCallContext(),
            getSecret: async () => settings.password ?? null,
          })
        : {status: 'unreachable', cause: 'addressReassigned'};
    },
    deleteLight: lightId =>
      records.updateRecords(({lights}) => ({lights: removeRow(lights, lightId)})),
    chooseLight,
    listArbiterDevices: (server, signal) =>
      runDriverOperation(getCallContext(), context => listArbiterDevices(server, context), signal),
  };
}
