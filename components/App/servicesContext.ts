import {createContext, useContext} from 'react';
import {useStore} from 'zustand';
import type {AppServices} from '../../lib/Services/createAppServices';
import type {ActiveDevice} from '../../lib/Services/devices/activeDevice';
import type {Preferences} from '../../lib/Services/preferences';
import type {StoredRecords} from '../../types/records';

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
