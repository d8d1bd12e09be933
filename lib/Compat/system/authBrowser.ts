import {authorize} from 'react-native-app-auth';
import type {AuthBrowserAdapter} from '../../../types/adapters/system';
import type {ErrorCode} from '../../../types/errors';
import {AppError} from '../../Helpers/appError';
import {createSerialQueue} from '../../Helpers/serialQueue';

interface AppAuthError extends Error {
  code?: string;
}

function selectErrorCode({code, message}: AppAuthError): ErrorCode {
  switch (code) {
    case 'access_denied':
    case 'authentication_error':
      return 'accessNotGranted';
    // iOS has one code for a closed browser and a failed exchange. AppAuth does not translate the
    // messages of the latter.
    case 'authentication_failed':
      return /token (request|response)/i.test(message) ? 'networkFailure' : 'accessNotGranted';
    case 'browser_not_found':
    case 'run_time_exception':
      return 'unexpected';
    default:
      return 'networkFailure';
  }
}

/** Omits the library's message, which can quote the token response. */
function rethrowAsAppError(error: AppAuthError): never {
  throw new AppError(selectErrorCode(error), `authorize failed with code ${error.code}`);
}

export function createAuthBrowserAdapter(): AuthBrowserAdapter {
  // The Android module holds a single pending promise.
  const enqueueTask = createSerialQueue();

  return {
    async authorizeClient({authorizationUrl, tokenUrl, ...client}) {
      const serviceConfiguration = {
        authorizationEndpoint: authorizationUrl,
        tokenEndpoint: tokenUrl,
      };
      const result = await enqueueTask(() =>
        authorize({...client, serviceConfiguration, usePKCE: true, useNonce: false}),
      ).catch(rethrowAsAppError);
      return {
        accessToken: result.accessToken,
        refreshToken: result.refreshToken,
        // A token without an expiry date counts as expired, so its first use refreshes it.
        expiresAt: Date.parse(result.accessTokenExpirationDate) || 0,
        scopes: result.scopes,
      };
    },
  };
}
