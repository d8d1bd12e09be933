import type {CallContext, CallResult, TallyLight} from '../../types/lights';
import type {LightTransport} from '../../types/transport';
import {getLightDriver} from '../Apis/lights/drivers';
import type {DeliveredCall, DriverContext} from '../Apis/lights/lightDriver';
import {waitForPromise} from '../Helpers/timing';
import {runDriverOperation} from './lights/driverOperation';
import {sharePendingResult} from './lights/pendingResults';

/** Both maps are keyed by `getTargetKey`. */
interface ActiveCalls {
  pendingResults: Map<string, Promise<CallResult>>;
  deliveredCalls: Map<string, DeliveredCall>;
}

/** Keyed by transport, so that two app instances in one process share nothing. */
const activeCallsByTransport = new WeakMap<LightTransport, ActiveCalls>();

function getActiveCalls(transport: LightTransport): ActiveCalls {
  const activeCalls = activeCallsByTransport.get(transport) ?? {
    pendingResults: new Map(),
    deliveredCalls: new Map(),
  };
  activeCallsByTransport.set(transport, activeCalls);
  return activeCalls;
}

/** Identifies the physical lamp, which two saved lights and an unsaved form can have in common. */
function getTargetKey(light: TallyLight): string {
  return JSON.stringify(light, [
    'protocol',
    'host',
    'port',
    'socketType',
    'callPath',
    'deviceId',
    'version',
    'displayAddress',
  ]);
}

async function deliverCall(light: TallyLight, context: DriverContext): Promise<CallResult> {
  const {deliveredCalls} = getActiveCalls(context.transport);
  const targetKey = getTargetKey(light);
  const previousCall = deliveredCalls.get(targetKey);
  if (previousCall?.runningCall) {
    const {flashing, verifyCall} = previousCall.runningCall;
    if (flashing.joinFlashing()) {
      await verifyCall(context);
      return {status: previousCall.status};
    }
    await waitForPromise(flashing.finished, context.signal);
  }

  const call = await getLightDriver(light).callLight(light, context);
  if (call.runningCall) {
    deliveredCalls.set(targetKey, call);
    call.runningCall.flashing.finished.then(() => deliveredCalls.delete(targetKey));
  }
  return {status: call.status};
}

/**
 * Resolves within 2 s and never rejects; the flashing may outlast it. A call to a light that is
 * still flashing joins that sequence, and its result comes from a new check of the light.
 */
export function callTallyLight(light: TallyLight, context: CallContext): Promise<CallResult> {
  const {pendingResults} = getActiveCalls(context.transport);
  return sharePendingResult(pendingResults, getTargetKey(light), () =>
    runDriverOperation(context, driverContext => deliverCall(light, driverContext)),
  );
}
