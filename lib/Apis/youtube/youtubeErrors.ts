import {z} from 'zod';
import type {ErrorCode} from '../../../types/errors';
import type {HttpResponse} from '../../../types/transport';
import {AppError} from '../../Helpers/appError';
import {parseResponseBody} from '../platformHttp';

const ERROR_CODE_BY_REASON = new Map<string | undefined, ErrorCode>([
  ['youtubeSignupRequired', 'noChannel'],
  ['insufficientPermissions', 'accessNotGranted'],
  ['liveStreamingNotEnabled', 'liveStreamingNotEnabled'],
  ['insufficientLivePermissions', 'liveStreamingNotEnabled'],
  ['livePermissionBlocked', 'liveStreamingBlocked'],
  ['quotaExceeded', 'quotaExceeded'],
  ['rateLimitExceeded', 'platformUnavailable'],
  ['userRequestsExceedRateLimit', 'platformUnavailable'],
  ['concurrentBroadcastsExceedLimit', 'tooManyBroadcasts'],
  ['sharedIngestionBroadcastsExceedLimit', 'tooManyBroadcasts'],
  ['userBroadcastsExceedLimit', 'tooManyBroadcasts'],
  ['errorStreamInactive', 'transitionRefused'],
  ['invalidTransition', 'transitionRefused'],
  ['redundantTransition', 'transitionRefused'],
  ['invalidTitle', 'titleRefused'],
  ['invalidScheduledStartTime', 'startTimeRefused'],
  ['liveBroadcastNotFound', 'broadcastClosed'],
]);

const apiErrorSchema = z.object({
  error: z.object({errors: z.array(z.object({reason: z.string()})).optional()}),
});

const oauthErrorSchema = z.object({error: z.string()});

export function parseApiError(response: HttpResponse): AppError {
  const reason = parseResponseBody(response, apiErrorSchema).error.errors?.[0]?.reason;
  const defaultCode = response.status === 401 ? 'accessTokenRejected' : 'platformRefused';
  return new AppError(
    ERROR_CODE_BY_REASON.get(reason) ?? defaultCode,
    `YouTube returned status ${response.status} with reason ${reason}`,
  );
}

export function parseOAuthError(response: HttpResponse): AppError {
  const {error} = parseResponseBody(response, oauthErrorSchema);
  return new AppError(
    error === 'invalid_grant' ? 'needsReauth' : 'platformRefused',
    `token endpoint returned status ${response.status} with error ${error}`,
  );
}
