import type {MdnsAdapter, MdnsHandlers, MdnsService} from '../../types/adapters/network';
import type {Unsubscribe} from '../../types/store';

/** Stands in for mDNS: it lists what simulators and phones announce, and sends no multicast. */
export interface MdnsRegistry extends Pick<MdnsAdapter, 'browseServices'> {
  announceService(service: MdnsService): Unsubscribe;
}

interface Browser {
  serviceType: string;
  handlers: MdnsHandlers;
}

export function createMdnsRegistry(): MdnsRegistry {
  const services = new Set<MdnsService>();
  const browsers = new Set<Browser>();

  /** Asynchronous, as on a phone. */
  async function notifyBrowser(browser: Browser, service: MdnsService): Promise<void> {
    const isAnnounced = services.has(service);
    await Promise.resolve();
    if (browsers.has(browser) && browser.serviceType === service.serviceType) {
      isAnnounced
        ? browser.handlers.onResolved(service)
        : browser.handlers.onRemoved(service.instanceName);
    }
  }

  return {
    browseServices(serviceType, handlers) {
      const browser = {serviceType, handlers};
      browsers.add(browser);
      services.forEach(service => notifyBrowser(browser, service));
      return () => browsers.delete(browser);
    },
    announceService(service) {
      services.add(service);
      browsers.forEach(browser => notifyBrowser(browser, service));
      return () => {
        if (services.delete(service)) {
          browsers.forEach(browser => notifyBrowser(browser, service));
        }
      };
    },
  };
}
