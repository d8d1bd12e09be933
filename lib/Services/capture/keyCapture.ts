import {createStore} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import type {Destination} from '../../../types/records';
import type {ReadonlyStore} from '../../../types/store';
import {findRow} from '../../Helpers/rows';
import {maskServerUrl, maskStreamKey} from '../../Helpers/streamSettings';
import {combineUnsubscribes} from '../../Helpers/subscriptions';
import type {CoreServices} from '../coreServices';
import type {DestinationService} from '../stream/destinations';
import {getHttpsHost, parsePageMessage, type CapturedValues} from './pageMessage';

const SEARCH_TIMEOUT_MS = 120000;

export type CaptureProgress =
  | {status: 'searching' | 'timedOut' | 'loadFailed' | 'saved'}
  | {status: 'found'; maskedServerUrl: string; maskedKey: string};

export interface CapturePage {
  destinationId: string;
  startUrl: string;
  /** Increases when `startUrl` must be loaded afresh. */
  loadCount: number;
  /** The host of the page that is loaded now. */
  pageHost: string | null;
  /** A hidden page stays loaded, because several services need "Go live" pressed on it. */
  isVisible: boolean;
  progress: CaptureProgress;
}

export interface KeyCaptureService {
  store: ReadonlyStore<{page: CapturePage | null}>;
  startCapture(destination: Destination): void;
  reloadPage(): void;
  setPageVisible(isVisible: boolean): void;
  closePage(): void;
  handlePageLoad(url: string): void;
  handleLoadError(): void;
  handleMessage(data: string, senderUrl: string): void;
  /** Restarts the timeout. Values that were on offer are not offered again. */
  resumeSearch(): void;
  /** Stores the values on offer. Nothing is stored before this call. */
  saveFoundValues(): Promise<void>;
}

export function createKeyCaptureService(
  {records, lifecycle}: Pick<CoreServices, 'records' | 'lifecycle'>,
  destinations: DestinationService,
): KeyCaptureService {
  const store = createStore<{page: CapturePage | null}>(() => ({page: null}));
  /** The page repeats its message, so values are offered only when they differ from these. */
  let lastValues: CapturedValues | null = null;
  let searchTimer: ReturnType<typeof setTimeout> | undefined;

  const getPage = (): CapturePage | null => store.getState().page;

  function findDestination(): Destination | null {
    const destination = findRow(records.store.getState().destinations, getPage()?.destinationId);
    return destination?.kind === 'perSession' ? destination : null;
  }

  function updatePage(changes: Partial<CapturePage>): void {
    store.setState(({page}) => ({page: page && {...page, ...changes}}));
  }

  function setProgress(progress: CaptureProgress): void {
    clearTimeout(searchTimer);
    if (progress.status === 'searching' && getPage()) {
      searchTimer = setTimeout(() => setProgress({status: 'timedOut'}), SEARCH_TIMEOUT_MS);
    }
    updatePage({progress});
  }

  function restartSearch(): void {
    lastValues = null;
    setProgress({status: 'searching'});
  }

  function startCapture(destination: Destination | null): void {
    if (destination?.captureUrl) {
      const page: CapturePage = {
        destinationId: destination.id,
        startUrl: destination.captureUrl,
        loadCount: (getPage()?.loadCount ?? 0) + 1,
        pageHost: getHttpsHost(destination.captureUrl),
        isVisible: true,
        progress: {status: 'searching'},
      };
      lastValues = null;
      store.setState({page});
      setProgress(page.progress);
    }
  }

  function closePage(): void {
    clearTimeout(searchTimer);
    lastValues = null;
    store.setState({page: null});
  }

  lifecycle.registerTask(() =>
    combineUnsubscribes([
      records.store.subscribe(() => getPage() && !findDestination() && closePage()),
      closePage,
    ]),
  );

  return {
    store,
    closePage,
    startCapture,
    reloadPage: () => startCapture(findDestination()),
    setPageVisible: isVisible => updatePage({isVisible}),
    handlePageLoad(url) {
      updatePage({pageHost: getHttpsHost(url)});
      if (getPage()?.progress.status !== 'saved') {
        restartSearch();
      }
    },
    handleLoadError: () => setProgress({status: 'loadFailed'}),
    handleMessage(data, senderUrl) {
      const values = parsePageMessage(data, senderUrl, getPage()?.pageHost ?? null);
      if (values && !shallow(values, lastValues)) {
        lastValues = values;
        setProgress({
          status: 'found',
          maskedServerUrl: maskServerUrl(values.serverUrl),
          maskedKey: maskStreamKey(values.streamKey),
        });
      } else if (data === 'null' && getPage()?.progress.status === 'found') {
        restartSearch();
      }
    },
    resumeSearch: () => setProgress({status: 'searching'}),
    async saveFoundValues() {
      const destination = findDestination();
      if (destination && lastValues && getPage()?.progress.status === 'found') {
        const {id, label, captureUrl} = destination;
        await destinations.saveDestination(
          {label, kind: 'perSession', captureUrl, ...lastValues},
          id,
        );
        setProgress({status: 'saved'});
        updatePage({isVisible: false});
      }
    },
  };
}
