import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ignoreError} from '../../../lib/Helpers/appError';
import {waitForDelay, waitForPromise} from '../../../lib/Helpers/timing';
import {serverAddressSchema} from '../../../lib/Services/lights/lightFormSchema';
import type {ArbiterDevice} from '../../../types/lights';
import {useServices} from '../../App/servicesContext';

const DEBOUNCE_DELAY_MS = 500;

interface DeviceListing {
  status: 'noAddress' | 'loading' | 'unreachable' | 'empty' | 'listed';
  devices: ArbiterDevice[];
}

/** Lists the devices of the server at the form's address, whenever that address is valid. */
export function useArbiterDevices(): DeviceListing & {reloadDevices(): void} {
  const {lights} = useServices();
  const {host, port} = serverAddressSchema.safeParse(useWatch()).data ?? {};
  const [listing, setListing] = useState<DeviceListing>({status: 'noAddress', devices: []});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    setListing({status: host ? 'loading' : 'noAddress', devices: []});
    if (host && port) {
      waitForDelay(DEBOUNCE_DELAY_MS, signal)
        .then(() => waitForPromise(lights.listArbiterDevices({host, port}, signal), signal))
        .then(result =>
          setListing(
            Array.isArray(result)
              ? {status: result.length > 0 ? 'listed' : 'empty', devices: result}
              : {status: 'unreachable', devices: []},
          ),
        )
        .catch(ignoreError);
    }
    return () => controller.abort();
  }, [host, lights, port, reloadCount]);

  return {...listing, reloadDevices: () => setReloadCount(count => count + 1)};
}
