import {useActiveSwitcher} from '../../App/servicesContext';

export function useIsSwitcherConnected(): boolean {
  return useActiveSwitcher(({snapshot}) => snapshot.connectionState === 'connected');
}
