import {createPkceAuthBrowser, submitConsent} from '../../dev/simulators/platforms/pkceAuthBrowser';

/** An auth browser whose user answers at once with `user.decision`. */
export function createAuthBrowser(httpClient) {
  const user = {decision: 'allow' as 'allow' | 'deny'};
  const showConsentPage = url => submitConsent(httpClient, url, user.decision);
  return {...createPkceAuthBrowser(httpClient, showConsentPage), user};
}
