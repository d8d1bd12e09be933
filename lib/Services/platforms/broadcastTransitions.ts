import type {Broadcast} from '../../../types/platforms';
import type {TransitionTarget, YouTubeApi} from '../../Apis/youtube/youtubeApi';
import type {RemoteBroadcast} from '../../Apis/youtube/youtubeResources';
import {AppError, ignoreError} from '../../Helpers/appError';
import {getBackoffDelayMs, waitForDelay, waitForPromise} from '../../Helpers/timing';
import type {BroadcastRows} from './broadcastRows';
import {recoverFrom} from './retries';
import type {TokenService} from './tokens';

/** With the backoff schedule, about 60 s for video to arrive and 150 s for the transitions. */
const MAX_STREAM_POLL_COUNT = 17;
const MAX_TRANSITION_POLL_COUNT = 40;
/** Writes cost the most quota. After this many refusals, the status is only polled. */
const MAX_REFUSAL_COUNT = 3;

type NextStep = TransitionTarget | 'wait' | 'done';

export interface BroadcastTransitions {
  /** Waits for video on the stream, and resolves when YouTube reports the broadcast as live. */
  transitionToLive(broadcast: Broadcast, signal?: AbortSignal): Promise<void>;
  /**
   * Completes a live broadcast; one that never went live stays open for later. After a rejection
   * the row has `isEndPending`.
   */
  completeBroadcast(broadcast: Broadcast, signal?: AbortSignal): Promise<void>;
  clearEndPending(broadcastId: string): Promise<void>;
}

function getStepToLive({status, needsTesting}: RemoteBroadcast): NextStep {
  switch (status) {
    case 'created':
    case 'ready':
      return needsTesting ? 'testing' : 'live';
    case 'testing':
      return 'live';
    case 'testStarting':
    case 'liveStarting':
      return 'wait';
    default:
      return 'done';
  }
}

/** A broadcast that was bound to another stream in YouTube Studio is another encoder's. */
function getStepToComplete(
  {status, streamId}: RemoteBroadcast,
  {remoteStreamId}: Broadcast,
): NextStep {
  if (streamId !== remoteStreamId) {
    return 'done';
  }
  if (status === 'liveStarting') {
    return 'wait';
  }
  return status === 'live' ? 'complete' : 'done';
}

export function createBroadcastTransitions({
  youtube,
  tokens,
  rows,
}: {
  youtube: YouTubeApi;
  tokens: TokenService;
  rows: BroadcastRows;
}): BroadcastTransitions {
  /** Outlasts a cancellation: until YouTube responds, it can report the previous status. */
  let lastTransition: Promise<unknown> = Promise.resolve();

  /** Reads the status before each request, so that a retry or a second phone repeats nothing. */
  async function runTransitions(
    {id, accountId, remoteBroadcastId}: Broadcast,
    getNextStep: (remote: RemoteBroadcast) => NextStep,
    signal?: AbortSignal,
  ): Promise<RemoteBroadcast | null> {
    let refusalCount = 0;
    const advanceBroadcast = (): Promise<RemoteBroadcast | null> =>
      tokens.runAuthorized(
        accountId,
        async context => {
          const remote = await youtube.getBroadcast(context, remoteBroadcastId);
          const step = remote ? getNextStep(remote) : 'done';
          if (step === 'done' || step === 'wait' || refusalCount === MAX_REFUSAL_COUNT) {
            return remote;
          }
          const {accessToken} = context;
          const transition = youtube.transitionBroadcast({accessToken}, remoteBroadcastId, step);
          lastTransition = transition.catch(ignoreError);
          return waitForPromise(transition, signal).catch(
            recoverFrom('transitionRefused', () => {
              refusalCount++;
              return remote;
            }),
          );
        },
        signal,
      );

    await waitForPromise(lastTransition, signal);
    for (let pollIndex = 0; pollIndex < MAX_TRANSITION_POLL_COUNT; pollIndex++) {
      const remote = await advanceBroadcast();
      await rows.updateBroadcast({id, accountId}, remote);
      if (!remote || getNextStep(remote) === 'done') {
        return remote;
      }
      await waitForDelay(getBackoffDelayMs(pollIndex), signal);
    }
    throw new AppError(
      'transitionRefused',
      `broadcast ${remoteBroadcastId} did not transition in ${MAX_TRANSITION_POLL_COUNT} polls`,
    );
  }

  async function waitForActiveStream(
    {accountId, remoteStreamId}: Broadcast,
    signal?: AbortSignal,
  ): Promise<void> {
    for (let pollIndex = 0; remoteStreamId && pollIndex < MAX_STREAM_POLL_COUNT; pollIndex++) {
      const stream = await tokens.runAuthorized(
        accountId,
        context => youtube.getStream(context, remoteStreamId),
        signal,
      );
      if (stream?.isActive) {
        return;
      }
      await waitForDelay(getBackoffDelayMs(pollIndex), signal);
    }
    throw new AppError('streamInactive', `stream ${remoteStreamId} did not become active`);
  }

  return {
    async transitionToLive(broadcast, signal) {
      if (broadcast.state === 'live') {
        return;
      }
      await waitForActiveStream(broadcast, signal);
      const remote = await runTransitions(broadcast, getStepToLive, signal);
      if (remote?.status !== 'live') {
        throw new AppError('broadcastClosed', `broadcast has status ${remote?.status}`);
      }
    },

    async completeBroadcast(broadcast, signal) {
      // A full disk must not keep the broadcast live.
      await rows.setEndPending(broadcast.id, true).catch(ignoreError);
      await runTransitions(broadcast, remote => getStepToComplete(remote, broadcast), signal);
      await rows.setEndPending(broadcast.id, false);
    },

    clearEndPending: broadcastId => rows.setEndPending(broadcastId, false),
  };
}
