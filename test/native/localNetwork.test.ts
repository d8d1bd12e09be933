import {emitNativeEvent, flushPromises, nativeModules} from './support/nativeModules';
import {Platform} from 'react-native';
import {checkLocalNetworkPermission, createMdnsAdapter} from '../../lib/Compat/network/mdns';
import {createNetworkStateAdapter} from '../../lib/Compat/network/networkState';
import {MDNS_SERVICE_TYPES} from '../../types/adapters/network';
import {readPlist} from '../support/projectFiles';

const {RNZeroconf, TallyCueModule} = nativeModules;

describe('mDNS', () => {
  function browseServices(serviceType) {
    const handlers = {onResolved: jest.fn(), onRemoved: jest.fn()};
    const stopBrowsing = createMdnsAdapter().browseServices(serviceType, handlers);
    const [scanId] = RNZeroconf.scan.mock.lastCall;
    const emitEvent = (eventName, addresses = ['192.0.2.10']) =>
      emitNativeEvent(eventName, {scanId, name: 'Hall', port: 9910, txt: {id: 'a'}, addresses});
    return {scanId, stopBrowsing, emitEvent, ...handlers};
  }

  it('reports only its own scan, and only services with an IPv4 address', () => {
    const switchers = browseServices('_switcher_ctrl._udp');
    const lights = browseServices('_wled._tcp');
    switchers.emitEvent('RNZeroconfResolved', ['fe80::1']);
    switchers.emitEvent('RNZeroconfResolved', ['fe80::1', '192.0.2.10']);
    switchers.emitEvent('RNZeroconfRemove');

    expect(RNZeroconf.scan.mock.calls[0].slice(1, 3)).toEqual(['switcher_ctrl', 'udp']);
    expect(switchers.onResolved.mock.calls.flat()).toEqual([
      {
        serviceType: '_switcher_ctrl._udp',
        instanceName: 'Hall',
        host: '192.0.2.10',
        port: 9910,
        txt: {id: 'a'},
      },
    ]);
    expect(switchers.onRemoved.mock.calls).toEqual([['Hall']]);
    expect(lights.onResolved).not.toHaveBeenCalled();
  });

  it('stops the scan and ignores its late events', () => {
    const {scanId, stopBrowsing, emitEvent, onResolved} = browseServices('_wled._tcp');
    stopBrowsing();
    emitEvent('RNZeroconfResolved');

    expect(RNZeroconf.stop).toHaveBeenCalledWith(scanId);
    expect(onResolved).not.toHaveBeenCalled();
  });

  it('removes a pending publication under the name that the system assigns', async () => {
    RNZeroconf.registerService.mockResolvedValue({name: 'Camera (2)'});
    const service = {serviceType: '_tallycue._udp', instanceName: 'Camera', port: 9921, txt: {}};
    const stopPublishing = createMdnsAdapter().publishService(service);
    stopPublishing();
    await flushPromises();

    expect(RNZeroconf.unregisterService.mock.calls).toEqual([['Camera (2)']]);
  });

  it('checks the permission with a declared type that discovery does not browse', async () => {
    RNZeroconf.checkLocalNetworkAccess.mockResolvedValue('denied');
    await expect(checkLocalNetworkPermission()).resolves.toBe('denied');

    const [serviceType] = RNZeroconf.checkLocalNetworkAccess.mock.lastCall;
    expect(readPlist('ios/TallyCue/Info.plist').NSBonjourServices).toContain(serviceType);
    expect(MDNS_SERVICE_TYPES).not.toContain(serviceType);
  });
});

describe('network state', () => {
  let unsubscribe;

  async function subscribeToStates(system) {
    Platform.OS = system;
    TallyCueModule.getLocalAddress.mockResolvedValue('192.0.2.200');
    const states = [];
    unsubscribe = createNetworkStateAdapter().subscribeToNetworkState(state => states.push(state));
    await flushPromises();
    return states;
  }

  afterEach(() => {
    unsubscribe();
    Platform.OS = 'ios';
  });

  it('reports the state once and sends no reachability request', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('unexpected'));
    const states = await subscribeToStates('ios');
    await jest.advanceTimersByTimeAsync(61000);

    expect(states).toEqual([{localAddress: '192.0.2.200', hasInternet: true}]);
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  it("keeps the local address when Android's Wi-Fi has no internet", async () => {
    const states = await subscribeToStates('android');
    const nativeState = {type: 'wifi', isConnected: true, isInternetReachable: false};
    emitNativeEvent('netInfo.networkStatusDidChange', nativeState);
    await flushPromises();

    expect(states.at(-1)).toEqual({localAddress: '192.0.2.200', hasInternet: false});
  });

  it('notices the loss of a network that is not the default route, until unsubscribed', async () => {
    const states = await subscribeToStates('ios');
    TallyCueModule.getLocalAddress.mockResolvedValue(undefined);
    await jest.advanceTimersByTimeAsync(1000);
    TallyCueModule.getLocalAddress.mockResolvedValue('192.0.2.201');
    jest.advanceTimersByTime(1000);
    unsubscribe();
    await flushPromises();

    expect(states.at(-1)).toEqual({localAddress: null, hasInternet: true});
    expect(jest.getTimerCount()).toBe(0);
  });
});
