import Zeroconf from 'react-native-zeroconf';
import type {MdnsAdapter, MdnsServiceType} from '../../../types/adapters/network';
import type {PermissionStatus} from '../../../types/adapters/system';
import {ignoreError} from '../../Helpers/appError';
import {createSerialQueue} from '../../Helpers/serialQueue';

/** The permission check announces a service. With this type, discovery does not list it. */
const PERMISSION_CHECK_SERVICE_TYPE = '_tallycue-check._tcp';

function splitServiceType(serviceType: MdnsServiceType | typeof PERMISSION_CHECK_SERVICE_TYPE): {
  type: string;
  protocol: string;
} {
  const [type, protocol] = serviceType.split('.').map(label => label.slice(1));
  return {type, protocol};
}

/** An instance that does not scan would otherwise collect the results of every other instance. */
function createRequestClient(): Zeroconf {
  const zeroconf = new Zeroconf();
  zeroconf.removeDeviceListeners();
  return zeroconf;
}

export function checkLocalNetworkPermission(): Promise<PermissionStatus> {
  return createRequestClient().checkLocalNetworkAccess(
    splitServiceType(PERMISSION_CHECK_SERVICE_TYPE),
  );
}

export function createMdnsAdapter(): MdnsAdapter {
  const publisher = createRequestClient();
  // A name that is published again before its removal completes would get a numeric suffix.
  const enqueueTask = createSerialQueue();

  return {
    browseServices(serviceType, {onResolved, onRemoved}) {
      const browser = new Zeroconf();
      browser.on('resolved', ({name, ipv4, port, txt}) => {
        if (ipv4.length > 0) {
          onResolved({serviceType, instanceName: name, host: ipv4[0], port, txt});
        }
      });
      browser.on('remove', onRemoved);
      browser.scan(splitServiceType(serviceType));
      return () => {
        browser.stop();
        browser.removeDeviceListeners();
      };
    },

    publishService({serviceType, instanceName, port, txt}) {
      const publication = enqueueTask(() =>
        publisher.publishService({...splitServiceType(serviceType), name: instanceName, port, txt}),
      );
      return () => {
        // The system renames a service whose name is taken, and knows it only by the new name.
        enqueueTask(async () => publisher.unpublishService((await publication).name)).catch(
          ignoreError,
        );
      };
    },
  };
}
