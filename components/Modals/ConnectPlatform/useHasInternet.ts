import {useStore} from 'zustand';
import {useServices} from '../../App/servicesContext';

export function useHasInternet(): boolean {
  return useStore(useServices().phoneStatus.store, status => status.hasInternet);
}
