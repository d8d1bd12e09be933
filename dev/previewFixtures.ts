import {test as baseTest, expect, type Page} from '@playwright/test';
import type {PreviewServer} from 'vite';
import {createPreferenceService, type Preferences} from '../lib/Services/preferences';
import {createRecordService, type RecordUpdate} from '../lib/Services/records';
import {attachBridge, getPhoneDirectory} from './bridge/bridgeServer';
import {VITE_CONFIG_FILE} from './buildPreview';
import {createLoopbackHost} from './network/loopbackHost';
import {createDirectoryFileStore, createNodeStorage, type FileStore} from './phone/nodeStorage';
import type {PhoneConditions, PhoneState} from './phone/phoneState';
import type {PhoneSystem} from './phone/simulatedFeedback';
import {startSimulation, type Simulation} from './simulation/startSimulation';

export interface OpenAppOptions {
  /** Stored before the page opens. Onboarding counts as complete unless this says otherwise. */
  preferences?: Partial<Preferences>;
  records?: RecordUpdate;
  phoneNumber?: number;
  system?: PhoneSystem;
  /** Shows the panel when the viewport is wide. */
  hasPanel?: boolean;
  /** Another page, for a second phone. */
  page?: Page;
}

interface PreviewFixtures {
  simulation: Simulation;
  /** The page's console output and uncaught errors. A test fails if it has an error. */
  consoleLines: string[];
  getPhoneFiles(phoneNumber?: number): FileStore;
  openApp(options?: OpenAppOptions): Promise<void>;
}

/** Each test gets the built preview, its own simulators on loopback and an empty data directory. */
export const test = baseTest.extend<PreviewFixtures, {previewServer: PreviewServer}>({
  previewServer: [
    async ({}, provideValue) => {
      const {preview} = await import('vite');
      const server = await preview({configFile: VITE_CONFIG_FILE, preview: {port: 0}});
      await provideValue(server);
      await server.close();
    },
    {scope: 'worker'},
  ],

  async simulation({previewServer}, provideValue, testInfo) {
    const host = createLoopbackHost();
    const simulation = await startSimulation(host);
    const detachBridge = attachBridge(previewServer.httpServer, {
      simulation,
      dataDirectory: testInfo.outputDir,
      allowsLan: false,
      usesPreferredPorts: false,
    });
    await provideValue(simulation);
    detachBridge();
    simulation.stopSimulation();
    host.closeHost();
  },

  consoleLines: [
    async ({page}, provideValue) => {
      const lines: string[] = [];
      page.on('console', message => lines.push(`${message.type()}: ${message.text()}`));
      page.on('pageerror', error => lines.push(`error: ${error.stack}`));
      await provideValue(lines);
      expect(lines.filter(line => line.startsWith('error:'))).toEqual([]);
    },
    {auto: true},
  ],

  getPhoneFiles: ({}, provideValue, testInfo) =>
    provideValue((phoneNumber = 1) =>
      createDirectoryFileStore(getPhoneDirectory(testInfo.outputDir, phoneNumber)),
    ),

  openApp: (
    {page: defaultPage, previewServer, simulation: _simulation, getPhoneFiles},
    provideValue,
  ) =>
    provideValue(async ({page = defaultPage, phoneNumber = 1, system = 'ios', ...options} = {}) => {
      const storage = createNodeStorage(getPhoneFiles(phoneNumber));
      const preferences = createPreferenceService(storage.preferences);
      await preferences.loadPreferences();
      await preferences.updatePreferences({isOnboardingComplete: true, ...options.preferences});
      if (options.records) {
        const records = createRecordService(storage);
        await records.loadRecords();
        await records.updateRecords(options.records);
      }
      const query = `phone=${phoneNumber}&system=${system}&panel=${
        options.hasPanel ? 'on' : 'off'
      }`;
      await page.goto(`${previewServer.resolvedUrls?.local[0]}?${query}`);
      await page.locator('.phone').waitFor();
    }),
});

export function setPhoneConditions(
  page: Page,
  conditions: Partial<PhoneConditions>,
): Promise<void> {
  return page.evaluate(changes => window.simulatedPhone.store.setState(changes), conditions);
}

export function getPhoneState(page: Page): Promise<PhoneState> {
  return page.evaluate(() => window.simulatedPhone.store.getState());
}
