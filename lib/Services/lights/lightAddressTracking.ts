import type {TallyLight} from '../../../types/lights';
import type {Unsubscribe} from '../../../types/store';
import {ignoreError} from '../../Helpers/appError';
import type {CoreServices} from '../coreServices';
import {resolveLight} from './lightDiscovery';

/** Stores each newly announced address, so that it is used when mDNS is silent later. */
export function trackLightAddresses({
  records,
  discovery,
}: Pick<CoreServices, 'records' | 'discovery'>): Unsubscribe {
  function updateAddress(light: TallyLight): TallyLight {
    const {host, port} = resolveLight(light, discovery.store.getState().announcements) ?? light;
    return host === light.host && port === light.port ? light : {...light, host, port};
  }

  return discovery.store.subscribe(() => {
    if (records.store.getState().lights.some(light => updateAddress(light) !== light)) {
      records.updateRecords(({lights}) => ({lights: lights.map(updateAddress)})).catch(ignoreError);
    }
  });
}
