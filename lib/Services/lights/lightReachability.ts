import {createStore} from 'zustand/vanilla';
import type {CallContext, Reachability, TallyLight} from '../../../types/lights';
import type {ReadonlyStore, Unsubscribe} from '../../../types/store';
import {getLightDriver} from '../../Apis/lights/drivers';
import {ignoreError} from '../../Helpers/appError';
import {findRow} from '../../Helpers/rows';
import {createSerialQueue} from '../../Helpers/serialQueue';
import {combineUnsubscribes, observeValue} from '../../Helpers/subscriptions';
import {waitForDelay, waitForPromise, waitForState} from '../../Helpers/timing';
import type {CoreServices} from '../coreServices';
import {runDriverOperation} from './driverOperation';
import type {LightCallService} from './lightCalls';
import {resolveLight} from './lightDiscovery';

const PROBE_INTERVAL_MS = 3000;
const SENDING_STATUSES = ['calling', 'unconfirmed'];

interface ReachabilityState {
  /** Empty while nothing probes, so that no outdated value is shown later. */
  reachabilityByLightId: Record<string, Reachability>;
}

export interface LightReachabilityService {
  store: ReadonlyStore<ReachabilityState>;
  /** Probes every saved light in the foreground, until all callers have unsubscribed. */
  startProbing(): Unsubscribe;
}

export function createLightReachabilityService({
  records,
  discovery,
  lifecycle,
  phoneStatus,
  lightCalls,
  getCallContext,
}: Pick<CoreServices, 'records' | 'discovery' | 'lifecycle' | 'phoneStatus'> & {
  lightCalls: LightCallService;
  getCallContext(): CallContext;
}): LightReachabilityService {
  const store = createStore<ReachabilityState>(() => ({reachabilityByLightId: {}}));
  const subscriberCount = createStore<number>(() => 0);
  // Android connects on two threads. Parallel probes of absent lights would delay a call.
  const enqueueTcpProbe = createSerialQueue();

  function setReachability(lightId: string, reachability: Reachability): void {
    const {reachabilityByLightId} = store.getState();
    if (reachabilityByLightId[lightId] !== reachability) {
      store.setState({reachabilityByLightId: {...reachabilityByLightId, [lightId]: reachability}});
    }
  }

  async function runProbeLoop(light: TallyLight, signal: AbortSignal): Promise<void> {
    const usesTcpSocket = 'socketType' in light && light.socketType === 'tcp';
    const probeLight = () =>
      runDriverOperation(
        getCallContext(),
        context => getLightDriver(light).probeLight(light, context),
        signal,
      );
    while (!signal.aborted) {
      // A receiver with one client slot would drop a call's connection for that of the probe.
      await waitForState(
        lightCalls.store,
        state =>
          !usesTcpSocket || !SENDING_STATUSES.includes(state.progressByLightId[light.id]?.status),
        signal,
      );
      const probe = usesTcpSocket ? enqueueTcpProbe(probeLight) : probeLight();
      const result = await waitForPromise(probe, signal);
      setReachability(light.id, typeof result === 'string' ? result : result.status);
      await waitForDelay(PROBE_INTERVAL_MS, signal);
    }
  }

  function observeLight(lightId: string): Unsubscribe {
    return observeValue(
      [records.store, discovery.store],
      () => {
        const light = findRow(records.store.getState().lights, lightId);
        return light && resolveLight(light, discovery.store.getState().announcements);
      },
      light => {
        const controller = new AbortController();
        setReachability(lightId, light ? 'checking' : 'unreachable');
        if (light) {
          runProbeLoop(light, controller.signal).catch(ignoreError);
        }
        return () => controller.abort();
      },
    );
  }

  /** A call's result is newer than the last probe. */
  function observeCalls(lightId: string): Unsubscribe {
    return lightCalls.store.subscribe(({progressByLightId}, previous) => {
      const status = progressByLightId[lightId]?.status;
      const wasCalling = previous.progressByLightId[lightId]?.status === 'calling';
      if (wasCalling && (status === 'confirmed' || status === 'unreachable')) {
        setReachability(lightId, status === 'confirmed' ? 'reachable' : status);
      }
    });
  }

  lifecycle.registerTask(() =>
    observeValue(
      [subscriberCount, phoneStatus.store, records.store],
      () =>
        subscriberCount.getState() > 0 && phoneStatus.store.getState().isForeground
          ? records.store.getState().lights.map(light => light.id)
          : [],
      lightIds =>
        combineUnsubscribes([
          ...lightIds.map(observeLight),
          ...lightIds.map(observeCalls),
          () => store.setState({reachabilityByLightId: {}}),
        ]),
    ),
  );

  return {
    store,
    startProbing() {
      subscriberCount.setState(count => count + 1);
      return () => subscriberCount.setState(count => count - 1);
    },
  };
}
