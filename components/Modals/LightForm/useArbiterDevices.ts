import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ignoreError} from '../../../lib/Helpers/appError';
import {waitForDelay, waitForPromise} from '../../../lib/Helpers/timing';
import {serverAddressSchema} from '../../../lib/Services/lights/lightFormSchema';
import type {ArbiterDevice, UnreachableResult} from '../../../types/lights';
import {useServices} from '../../App/servicesContext';

const DEBOUNCE_DELAY_MS = 500;

type DeviceListing = ArbiterDevice[] | UnreachableResult | {status: 'loading' | 'noAddress'};

/** Lists the devices of the server at the form's address, whenever that address is valid. */
export function useArbiterDevices(): {listing: DeviceListing; reloadDevices(): void} {
  const {lights} = useServices();
  const {host, port} = serverAddressSchema.safeParse(useWatch()).data ?? {};
  const [listing, setListing] = useState<DeviceListing>({status: 'loading'});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    setListing({status: 'loading'});
    if (host && port) {
      waitForDelay(DEBOUNCE_DELAY_MS, signal)
        .then(() => waitForPromise(lights.listArbiterDevices({host, port}, signal), signal))
        .then(setListing, ignoreError);
    }
    return () => controller.abort();
  }, [host, lights, port, reloadCount]);

  return {
    listing: host ? listing : {status: 'noAddress'},
    reloadDevices: () => setReloadCount(count => count + 1),
  };
}
