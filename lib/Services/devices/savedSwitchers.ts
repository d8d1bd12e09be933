import {v4 as createUuid} from 'uuid';
import {z} from 'zod';
import type {Switcher} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import type {SwitcherProtocol} from '../../../types/switcher';
import type {SwitcherTransport} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {isSameEndpoint, parseHostAddress, type HostAddress} from '../../Helpers/hostAddress';
import {findRow, patchRow, removeRow, upsertRow} from '../../Helpers/rows';
import {isEncoderRunning} from '../../Helpers/switcherSnapshot';
import {createFieldSchema, parseName, trimInput} from '../../Helpers/textInput';
import {throwIfAborted} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import {DEFAULT_PORT_BY_PROTOCOL, detectSwitcher} from '../detectSwitcher';
import type {ActiveDevice} from './activeDevice';
import type {ConnectionPool, PoolEntry} from './connectionPool';
import {waitForAnnouncement} from './deviceIdentity';
import type {DiscoveredSwitcher} from './discoveredSwitchers';

const UNKNOWN_DEVICE = {model: null, hardwareId: null, uniqueId: null, lastSeen: null};
const PRODUCT_LINE_BY_PROTOCOL = {atem: 'ATEM', webPresenter: 'Web Presenter'};

export const switcherFormSchema = z.object({
  address: createFieldSchema(text => parseHostAddress(text)),
  /** Empty: the device's product name. */
  name: createFieldSchema(text => trimInput(text) && parseName(text)),
  /** Used only when the device does not answer. */
  protocol: z.enum(['atem', 'webPresenter']).nullable(),
});

export type SwitcherFormValues = z.output<typeof switcherFormSchema>;

export interface SavedSwitcherService {
  /** Rejects with `deviceNotFound` when nothing answers and `values.protocol` is `null`. */
  saveSwitcher(values: SwitcherFormValues, signal: AbortSignal, switcherId?: string): Promise<void>;
  addDiscoveredSwitcher(device: DiscoveredSwitcher, isConfirmed: boolean): Promise<void>;
  selectSwitcher(switcherId: string): Promise<void>;
  selectEncoder(switcherId: string): Promise<void>;
  /** Makes the device that answers at the saved address the saved device. */
  acceptOtherDevice(switcherId: string): Promise<void>;
  /** Stores the user's confirmation, and waits until the connected device has been identified. */
  prepareForKey(switcher: Switcher): Promise<void>;
  removeSwitcher(switcherId: string): Promise<void>;
}

/** Omits the protocol's default port. */
export function formatSwitcherAddress({
  protocol,
  host,
  port,
}: Pick<Switcher, 'protocol' | 'host' | 'port'>): string {
  return host === '' || port === DEFAULT_PORT_BY_PROTOCOL[protocol] ? host : `${host}:${port}`;
}

function getPort(address: HostAddress, protocol: SwitcherProtocol): number {
  return address.port ?? DEFAULT_PORT_BY_PROTOCOL[protocol];
}

export function createSavedSwitcherService(
  transport: SwitcherTransport,
  {records, preferences, discovery}: Pick<CoreServices, 'records' | 'preferences' | 'discovery'>,
  pool: ConnectionPool,
  activeEncoder: ReadonlyStore<ActiveDevice>,
): SavedSwitcherService {
  const findEntry = (switcherId: string): PoolEntry | null =>
    findRow(pool.getState().entries, switcherId);

  const getSwitchers = (): Switcher[] => records.store.getState().switchers;

  const writeSwitcher = (switcher: Switcher): Promise<void> =>
    records.updateRecords(({switchers}) => ({switchers: upsertRow(switchers, switcher)}));

  async function confirmSwitcher(switcherId: string): Promise<void> {
    if (!findRow(getSwitchers(), switcherId)?.isConfirmed) {
      await records.updateRecords(({switchers}) => ({
        switchers: patchRow(switchers, switcherId, {isConfirmed: true}),
      }));
    }
  }

  /** An idle ATEM that had both roles passes both on. Any other encoder stays the encoder. */
  function activateSwitcher(switcherId: string): Promise<void> {
    return preferences.updatePreferences(({activeSwitcherId}) => {
      const {switcher: encoder, snapshot} = activeEncoder.getState();
      const keepsEncoder =
        encoder &&
        (encoder.id !== activeSwitcherId ||
          encoder.protocol === 'webPresenter' ||
          isEncoderRunning(snapshot));
      return {activeSwitcherId: switcherId, activeEncoderId: keepsEncoder ? encoder.id : null};
    });
  }

  async function identifyDevice(
    {address, protocol: assumedProtocol}: SwitcherFormValues,
    signal: AbortSignal,
  ): Promise<Pick<Switcher, 'protocol' | 'host' | 'port' | 'model' | 'hardwareId'>> {
    const device = await detectSwitcher({...address, transport, signal});
    const protocol = device?.protocol ?? assumedProtocol;
    throwIfAborted(signal);
    if (!protocol) {
      throw new AppError('deviceNotFound', `no device answered at host ${address.host}`);
    }
    const model = device?.productName ?? null;
    const hardwareId = device?.hardwareId ?? null;
    return {protocol, host: address.host, port: getPort(address, protocol), model, hardwareId};
  }

  return {
    async prepareForKey(switcher) {
      await confirmSwitcher(switcher.id);
      const sessionAgeMs = Date.now() - (findEntry(switcher.id)?.stateChangedAtMs ?? 0);
      await waitForAnnouncement(switcher, sessionAgeMs, discovery);
    },
    async saveSwitcher(values, signal, switcherId) {
      const {address} = values;
      const edited = findRow(getSwitchers(), switcherId);
      if (edited && isSameEndpoint(edited, {...address, port: getPort(address, edited.protocol)})) {
        const name = values.name || edited.model || PRODUCT_LINE_BY_PROTOCOL[edited.protocol];
        return writeSwitcher({...edited, name});
      }

      const device = await identifyDevice(values, signal);
      const duplicate = getSwitchers().find(switcher => isSameEndpoint(switcher, device));
      if (edited && duplicate && duplicate.id !== edited.id) {
        throw new AppError('deviceAlreadySaved', `switcher ${duplicate.id} has this address`);
      }
      const existing = edited ?? duplicate;
      const id = existing?.id ?? createUuid();
      const name =
        values.name || existing?.name || device.model || PRODUCT_LINE_BY_PROTOCOL[device.protocol];
      await writeSwitcher({...UNKNOWN_DEVICE, ...device, id, name, isConfirmed: true});

      // A Web Presenter cannot switch, so it does not replace an active switcher.
      const activeSwitcher = findRow(getSwitchers(), preferences.store.getState().activeSwitcherId);
      if (!edited && (device.protocol === 'atem' || !activeSwitcher)) {
        await activateSwitcher(id);
      }
    },
    async addDiscoveredSwitcher({uniqueIds: [uniqueId], ...device}, isConfirmed) {
      const id = createUuid();
      await writeSwitcher({
        ...UNKNOWN_DEVICE,
        ...device,
        id,
        protocol: 'atem',
        uniqueId,
        isConfirmed,
      });
      await activateSwitcher(id);
    },
    async acceptOtherDevice(switcherId) {
      await records.updateRecords(({switchers}) => ({
        switchers: patchRow(switchers, switcherId, {...UNKNOWN_DEVICE, isConfirmed: true}),
      }));
      findEntry(switcherId)?.connection.reconnectStaleSession();
    },
    async selectSwitcher(switcherId) {
      await confirmSwitcher(switcherId);
      await activateSwitcher(switcherId);
    },
    async selectEncoder(switcherId) {
      await confirmSwitcher(switcherId);
      await preferences.updatePreferences({activeEncoderId: switcherId});
    },
    removeSwitcher: switcherId =>
      records.updateRecords(({switchers}) => ({switchers: removeRow(switchers, switcherId)})),
  };
}
