import {maskStreamKey} from '../../lib/Helpers/streamSettings';
import type {Preferences} from '../../lib/Services/preferences';
import type {OpenAppOptions} from '../previewFixtures';
import type {Simulation} from '../simulation/startSimulation';

/** 40 characters, the maximum. */
export const LONG_NAME = 'Jahreshauptversammlung Mehrzweckhalle II';

const STREAM_KEY = 'sample-key-7c3d';

/**
 * A saved ATEM and `rowCount` destinations, templates and lights. The second of each has the
 * longest name, and the second destination is per-session.
 */
export function createTourSetup(
  {switchers: {atem}, lights}: Simulation,
  rowCount: number,
  preferences: Partial<Preferences> = {},
): OpenAppOptions {
  const listRows = (prefix: string) =>
    Array.from({length: rowCount}, (_, index) => ({
      index,
      id: `${prefix}-${index}`,
      name: index === 1 ? LONG_NAME : `${prefix} ${index + 1}`,
    }));
  return {
    preferences: {activeSwitcherId: 'switcher', activeDestinationId: 'Server-0', ...preferences},
    records: (_records, addSecret) => ({
      switchers: [
        {
          id: 'switcher',
          name: 'Hall',
          protocol: 'atem',
          model: null,
          hardwareId: null,
          host: atem.host,
          port: atem.port,
          uniqueId: null,
          isConfirmed: true,
          lastSeen: null,
        },
      ],
      destinations: listRows('Server').map(({index, id, name}) => ({
        id,
        label: name,
        kind: index === 1 ? 'perSession' : 'fixed',
        accountId: null,
        serverUrl: 'rtmp://ingest.example.test/live',
        keyRef: addSecret(STREAM_KEY + index),
        maskedKey: maskStreamKey(STREAM_KEY + index),
        isKeyUsed: false,
        captureUrl: index === 1 ? 'https://named-inputs.example.test/' : null,
        order: index,
      })),
      templates: listRows('Show').map(({id, name}) => ({id, text: `${name} {date}`})),
      lights: listRows('Light').map(({index, id, name}) => ({
        ...lights.tallyCue.light,
        id,
        name,
        input: index + 1,
      })),
    }),
  };
}
