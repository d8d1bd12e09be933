import {createPkceAuthBrowser} from '../../dev/simulators/platforms/pkceAuthBrowser';
import {createFormRequest, sendPlatformRequest} from '../../lib/Apis/platformHttp';

/** Presses Allow or Deny on one of the stand-in's consent pages. */
export function submitConsent(httpClient, url: string, decision: 'allow' | 'deny') {
  const request = createFormRequest(url, {decision});
  const headers = {...request.headers, Accept: 'text/html'};
  return sendPlatformRequest(httpClient, {...request, headers});
}

/** An auth browser whose user answers at once with `user.decision`. */
export function createAuthBrowser(httpClient) {
  const user = {decision: 'allow' as 'allow' | 'deny'};
  const showConsentPage = async url =>
    (await submitConsent(httpClient, url, user.decision)).headers.location;
  return {...createPkceAuthBrowser(httpClient, showConsentPage), user};
}
