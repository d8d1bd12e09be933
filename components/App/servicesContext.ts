import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import {findRow} from '../../lib/Helpers/rows';
import type {AppServices} from '../../lib/Services/createAppServices';
import type {ActiveDevice} from '../../lib/Services/devices/activeDevice';
import type {Preferences} from '../../lib/Services/preferences';
import type {Destination, StoredRecords} from '../../types/records';

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useServices().preferences.store, preferences => preferences[name]);
}

export function useRecords<Value>(selectValue: (records: StoredRecords) => Value): Value {
  return useStore(useServices().records.store, selectValue);
}

export function useActiveSwitcher<Value>(selectValue: (device: ActiveDevice) => Value): Value {
  return useStore(useServices().activeSwitcher, selectValue);
}

export function useActiveEncoder<Value>(selectValue: (device: ActiveDevice) => Value): Value {
  return useStore(useServices().activeEncoder, selectValue);
}

export function useActiveDestination(): Destination | null {
  const activeDestinationId = usePreference('activeDestinationId');
  return useRecords(records => findRow(records.destinations, activeDestinationId));
}

/** True while the active encoder reports this destination's full URL and key. */
export function useIsHeldByEncoder(destinationId: string): boolean {
  return useStore(
    useServices().encoderMonitor,
    state => state.heldDestinationIds?.includes(destinationId) ?? false,
  );
}
