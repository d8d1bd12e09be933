import {randomUUID} from 'node:crypto';

export interface TokenIssuer {
  /** Starts a new grant when `grantId` is omitted. */
  issueTokens(grantId?: string): {access_token: string; refresh_token: string; expires_in: number};
  /** Returns the grant of a valid token, else `null`. */
  findGrantId(tokenType: 'access' | 'refresh', token?: string | null): string | null;
  invalidateToken(token: string): void;
  expireAccessTokens(): void;
  revokeGrants(): void;
}

/**
 * A token describes itself and only invalidations are state, so that an account in the preview
 * survives a restart of the server.
 */
export function createTokenIssuer(platform: string, lifetimeSeconds: number): TokenIssuer {
  const knownGrantIds = new Set<string>();
  const knownAccessTokens = new Set<string>();
  const invalidValues = new Set<string>();

  return {
    issueTokens(grantId = randomUUID()) {
      const expiresAt = Date.now() + lifetimeSeconds * 1000;
      const accessToken = `${platform}-access.${grantId}.${randomUUID()}.${expiresAt}`;
      knownGrantIds.add(grantId);
      knownAccessTokens.add(accessToken);
      return {
        access_token: accessToken,
        // The last characters break a client that does not URL-encode the token.
        refresh_token: `${platform}-refresh.${grantId}.${randomUUID()}.+/&=`,
        expires_in: lifetimeSeconds,
      };
    },
    findGrantId(tokenType, token) {
      const [prefix, grantId, , suffix] = token?.split('.') ?? [];
      if (!token || prefix !== `${platform}-${tokenType}`) {
        return null;
      }
      knownGrantIds.add(grantId);
      if (tokenType === 'access') {
        knownAccessTokens.add(token);
      }
      const isUsable = tokenType === 'access' ? Date.now() < Number(suffix) : suffix === '+/&=';
      return isUsable && !invalidValues.has(token) && !invalidValues.has(grantId) ? grantId : null;
    },
    invalidateToken: token => invalidValues.add(token),
    expireAccessTokens: () => knownAccessTokens.forEach(token => invalidValues.add(token)),
    revokeGrants: () => knownGrantIds.forEach(grantId => invalidValues.add(grantId)),
  };
}
