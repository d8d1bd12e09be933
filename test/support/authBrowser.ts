export function createAuthBrowser(_httpClient) {
  return {authorizeClient: () => Promise.reject(new Error('no platform is simulated'))};
}
