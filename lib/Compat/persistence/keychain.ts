import * as Keychain from 'react-native-keychain';
import type {KeychainAdapter} from '../../../types/adapters/storage';
import {createSerialQueue} from '../../Helpers/serialQueue';

const SERVICE_PREFIX = 'app.tallycue.secret.';
/** Android rejects an empty user name. */
const USER_NAME = 'TallyCue';

export function createKeychainAdapter(): KeychainAdapter {
  // On Android, a deletion can overtake an earlier write.
  const enqueueTask = createSerialQueue();

  return {
    getSecret: secretRef =>
      enqueueTask(async () => {
        const entry = await Keychain.getGenericPassword({service: SERVICE_PREFIX + secretRef});
        return entry ? entry.password : null;
      }),
    setSecret: (secretRef, secret) =>
      enqueueTask(async () => {
        const result = await Keychain.setGenericPassword(USER_NAME, secret, {
          service: SERVICE_PREFIX + secretRef,
          // Readable while the screen is locked, and never restored to another phone.
          accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
        });
        if (!result) {
          throw new Error('setGenericPassword resolved false');
        }
      }),
    deleteSecret: secretRef =>
      enqueueTask(async () => {
        await Keychain.resetGenericPassword({service: SERVICE_PREFIX + secretRef});
      }),
    listSecretRefs: () =>
      enqueueTask(async () => {
        const services = await Keychain.getAllGenericPasswordServices();
        return services
          .filter(service => service.startsWith(SERVICE_PREFIX))
          .map(service => service.slice(SERVICE_PREFIX.length));
      }),
  };
}
