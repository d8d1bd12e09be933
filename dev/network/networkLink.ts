import {unsafeUniformIntDistribution, xoroshiro128plus} from 'pure-rand';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {waitForDelay, waitForState} from '../../lib/Helpers/timing';
import type {AcceptStream, SimulatorHandlers} from './simulatorHost';

export type Direction = 'toDevice' | 'toPhone';

/** Rates are probabilities per datagram and direction. Delays are one-way. */
export interface LinkConditions {
  isPlugged: boolean;
  lossRate: number;
  duplicateRate: number;
  delayMs: number;
  /** Upper bound of a random extra delay, which reorders datagrams. */
  jitterMs: number;
  /** Sees every datagram, also on an unplugged link. Returning true drops it. */
  shouldDropDatagram: ((bytes: Uint8Array, direction: Direction) => boolean) | null;
}

export interface NetworkLink extends StoreApi<LinkConditions> {
  /** Returns `handlers` as reached through this link. */
  applyLink(handlers: SimulatorHandlers): SimulatorHandlers;
}

const RANDOM_RANGE = 2 ** 24;

/** Returns a seeded replacement for `Math.random`. */
export function createSeededRandom(seed: number): () => number {
  const generator = xoroshiro128plus(seed);
  // The first outputs of small seeds are correlated.
  generator.unsafeJump?.();
  return () => unsafeUniformIntDistribution(0, RANDOM_RANGE - 1, generator) / RANDOM_RANGE;
}

export function createNetworkLink(conditions: Partial<LinkConditions> = {}, seed = 1): NetworkLink {
  const getRandom = createSeededRandom(seed);
  const store = createStore<LinkConditions>(() => ({
    isPlugged: true,
    lossRate: 0,
    duplicateRate: 0,
    delayMs: 0,
    jitterMs: 0,
    shouldDropDatagram: null,
    ...conditions,
  }));

  function carryDatagram(bytes: Uint8Array, direction: Direction, deliver: () => void): void {
    const {isPlugged, lossRate, duplicateRate, delayMs, jitterMs, shouldDropDatagram} =
      store.getState();
    if (shouldDropDatagram?.(bytes, direction) || !isPlugged || getRandom() < lossRate) {
      return;
    }
    for (let copyCount = getRandom() < duplicateRate ? 2 : 1; copyCount > 0; copyCount--) {
      const totalDelayMs = delayMs + getRandom() * jitterMs;
      if (totalDelayMs > 0) {
        setTimeout(deliver, totalDelayMs);
      } else {
        deliver();
      }
    }
  }

  /** TCP retransmits, so an unplugged link postpones data and does not lose it. */
  async function waitForTransit(): Promise<void> {
    const {delayMs} = await waitForState(store, state => state.isPlugged);
    if (delayMs > 0) {
      await waitForDelay(delayMs);
    }
  }

  function createOrderedChannel(): (deliver: () => void) => void {
    let lastDelivery = Promise.resolve();
    return deliver => {
      lastDelivery = Promise.all([lastDelivery, waitForTransit()]).then(deliver);
    };
  }

  function carryStream<Data>(acceptStream: AcceptStream<Data>): AcceptStream<Data> {
    return socket => {
      const sendToPhone = createOrderedChannel();
      const sendToDevice = createOrderedChannel();
      const handlers = acceptStream({
        sendData: data => sendToPhone(() => socket.sendData(data)),
        closeSocket: () => sendToPhone(() => socket.closeSocket()),
      });
      let isDiscarded = false;
      return {
        onData: data => sendToDevice(() => isDiscarded || handlers.onData(data)),
        // A reset ends retransmission. It does not recall data that is already on a working link.
        onReset: () => (isDiscarded = !store.getState().isPlugged),
        onClose: () => sendToDevice(() => handlers.onClose()),
      };
    };
  }

  return {
    ...store,
    applyLink: ({handleDatagram, acceptTcpSocket, handleHttpRequest, acceptWebSocket}) => ({
      handleDatagram:
        handleDatagram &&
        ((bytes, peer) =>
          carryDatagram(bytes, 'toDevice', () =>
            handleDatagram(bytes, {
              ...peer,
              sendDatagram: reply =>
                carryDatagram(reply, 'toPhone', () => peer.sendDatagram(reply)),
            }),
          )),
      acceptTcpSocket: acceptTcpSocket && carryStream(acceptTcpSocket),
      acceptWebSocket: acceptWebSocket && carryStream(acceptWebSocket),
      handleHttpRequest:
        handleHttpRequest &&
        (async request => {
          if (!store.getState().isPlugged) {
            return new Promise(() => {});
          }
          await waitForTransit();
          const response = await handleHttpRequest(request);
          await waitForTransit();
          return response;
        }),
    }),
  };
}
