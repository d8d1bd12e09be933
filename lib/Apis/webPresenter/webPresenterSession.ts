import type {SwitcherCommand} from '../../../types/switcher';
import {AppError, ignoreError} from '../../Helpers/appError';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {reuseIfEqual} from '../../Helpers/structuralSharing';
import {EMPTY_SNAPSHOT} from '../../Helpers/switcherSnapshot';
import {
  COMMAND_TIMEOUT_MS,
  type DeviceStatus,
  type SessionOptions,
  type SwitcherSession,
} from '../switcherSession';
import {createBlock, type Block} from './blockCodec';
import {openPresenterChannel, type PresenterChannel} from './presenterChannel';
import {
  applyBlock,
  buildStreamStatus,
  getTargetValues,
  hasServerUrl,
  type PresenterState,
} from './presenterState';
import {writePresenterSettings} from './settingsWriter';

const POLL_INTERVAL_MS = 500;
const STATE_HEADER = 'STREAM STATE';
const ACTION_BY_COMMAND: Partial<Record<SwitcherCommand['type'], string>> = {
  startStreaming: 'Start',
  stopStreaming: 'Stop',
};

export function openWebPresenterSession(options: SessionOptions): SwitcherSession {
  const state: PresenterState = {isComplete: false, fields: {}, xmlServerUrl: null};
  const enqueueTask = createSerialQueue();
  const pollTimer = setInterval(pollStreamState, POLL_INTERVAL_MS);
  const channel = openPresenterChannel({
    ...options,
    onBlocks: handleBlocks,
    onEnd(end) {
      clearInterval(pollTimer);
      options.onEnd(end);
    },
  });
  let status: DeviceStatus | null = null;
  let settingsRevision = 0;
  let isPolling = false;

  function handleBlocks(blocks: Block[]): void {
    const previousValues = getTargetValues(state);
    blocks.forEach(block => applyBlock(state, block));
    if (reuseIfEqual(previousValues, getTargetValues(state)) !== previousValues) {
      settingsRevision = options.getNextSettingsRevision();
    }
    const stream = reuseIfEqual(status?.stream ?? null, buildStreamStatus(state, settingsRevision));
    if (state.isComplete && stream !== status?.stream) {
      status = {
        ...EMPTY_SNAPSHOT,
        productName: state.fields.Model || null,
        hardwareId: state.fields['Unique ID'] || null,
        stream,
      };
      options.onStatus(status);
    }
  }

  async function readStreamState(): Promise<void> {
    await channel.sendRequest(createBlock(STATE_HEADER));
  }

  /** An idle device sends nothing, and duration, bitrate and cache are never pushed. */
  async function pollStreamState(): Promise<void> {
    if (state.isComplete && !isPolling) {
      isPolling = true;
      await enqueueTask(readStreamState).catch(ignoreError);
      isPolling = false;
    }
  }

  /**
   * The kernel retransmits written data until the socket is reset, which a suspended app cannot do.
   * So `writeBlocks` runs only directly after a reply, and only for `COMMAND_TIMEOUT_MS` from now.
   */
  function enqueueWrite(
    writeBlocks: (sendRequest: PresenterChannel['sendRequest']) => Promise<void>,
  ): Promise<void> {
    const deadlineMs = options.getTimeMs() + COMMAND_TIMEOUT_MS;
    return enqueueTask(async () => {
      await readStreamState().catch(() => {
        throw new AppError('deviceNotConnected', 'device did not answer the poll before a write');
      });
      await writeBlocks(async block => {
        if (options.getTimeMs() >= deadlineMs) {
          throw new AppError('notConfirmed', `write exceeded ${COMMAND_TIMEOUT_MS} ms`);
        }
        return channel.sendRequest(block);
      });
    });
  }

  return {
    async sendCommand({type}) {
      const action = ACTION_BY_COMMAND[type];
      if (!action) {
        throw new AppError('commandUnsupported', `Web Presenter has no command ${type}`);
      }
      await enqueueWrite(async sendRequest => {
        if (!(await sendRequest(createBlock(STATE_HEADER, {Action: action})))) {
          throw new AppError('commandUnsupported', `device answered action ${action} with NACK`);
        }
      });
    },
    writeStreamSettings: settings =>
      enqueueWrite(sendRequest =>
        writePresenterSettings(settings, state, async block => {
          if (block.lines.length > 0 && status?.stream?.state !== 'idle') {
            throw new AppError(
              'alreadyStreaming',
              `stream started before ${block.header} was sent`,
            );
          }
          if (!(await sendRequest(block))) {
            throw new AppError('settingsNotAccepted', `device answered ${block.header} with NACK`);
          }
        }),
      ),
    hasStreamSettings: ({serverUrl, streamKey}) =>
      state.fields['Stream Key'] === streamKey && hasServerUrl(state, serverUrl),
    probeDevice: () => enqueueTask(readStreamState),
    closeSession() {
      clearInterval(pollTimer);
      channel.closeChannel();
    },
  };
}
