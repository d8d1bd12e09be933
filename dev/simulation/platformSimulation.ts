import type {AppConfig} from '../../types/config';
import type {Ingest} from '../../types/platforms';
import type {SimulatorHost} from '../network/simulatorHost';
import {createButton, createSwitch} from '../simulators/devicePanel';
import {
  createPlatformConfig,
  createPlatformSimulator,
  NETWORK_FAULTS,
  type Interceptor,
  type PlatformSimulator,
} from '../simulators/platforms/platformSimulator';
import type {TokenIssuer} from '../simulators/platforms/tokenIssuer';
import {TWITCH_INGEST_URL} from '../simulators/platforms/twitchSimulator';
import type {PanelCard, PanelControl, SimulationPart} from './panelCard';

const WEEK_MS = 7 * 24 * 60 * 60000;
const MAX_LISTED_BROADCASTS = 4;
const CARD_DEFAULTS = {
  group: 'Platforms',
  statusLines: [],
  sampleValues: [],
} satisfies Partial<PanelCard>;

export interface PlatformSimulation extends SimulationPart, PlatformSimulator {
  config: Pick<AppConfig, 'youtube' | 'twitch'>;
}

function createFlagSwitch<Name extends string>(
  label: string,
  flags: Record<NoInfer<Name>, boolean>,
  name: Name,
): PanelControl {
  return createSwitch(label, flags[name], isOn => (flags[name] = isOn));
}

function createTokenControls(issuer: TokenIssuer): PanelControl[] {
  return [
    createButton('Expire access tokens', issuer.expireAccessTokens),
    createButton('Revoke access', issuer.revokeGrants),
  ];
}

function createYouTubeCard({youtube, requestLog}: PlatformSimulator): PanelCard {
  const {conditions} = youtube;
  const broadcasts = youtube.getBroadcasts();
  const requestCount = requestLog.filter(route => route.includes('/youtube/')).length;
  return {
    ...CARD_DEFAULTS,
    title: 'YouTube',
    statusLines: [
      ...broadcasts.slice(-MAX_LISTED_BROADCASTS).map(broadcast => {
        const {title, privacyStatus, lifeCycleStatus, boundStreamId} = broadcast;
        const hasVideo = lifeCycleStatus !== 'complete' && youtube.isStreamActive(boundStreamId);
        return `${title}: ${lifeCycleStatus}, ${privacyStatus}${
          hasVideo ? ', receiving video' : ''
        }`;
      }),
      `API requests: ${requestCount}`,
    ],
    controlRows: [
      [
        createFlagSwitch('Has a channel', conditions, 'hasChannel'),
        createFlagSwitch('Live streaming enabled', conditions, 'isLiveStreamingEnabled'),
        createFlagSwitch('Quota used up', conditions, 'isQuotaExceeded'),
      ],
      [
        createButton('Schedule in Studio', () =>
          youtube.scheduleStudioBroadcast('Next week’s show', new Date(Date.now() + WEEK_MS)),
        ),
        createButton('End in Studio', () =>
          broadcasts.forEach(broadcast => youtube.startTransition(broadcast, 'complete')),
        ),
      ],
      createTokenControls(youtube.issuer),
    ],
  };
}

function createTwitchCard({twitch}: PlatformSimulator, isLive: boolean): PanelCard {
  return {
    ...CARD_DEFAULTS,
    title: 'Twitch',
    statusLines: [isLive ? 'The channel is receiving video.' : 'The channel is offline.'],
    controlRows: [
      [
        createFlagSwitch('Account may stream', twitch.conditions, 'isSetupComplete'),
        createButton('Reset stream key', twitch.resetStreamKey),
      ],
      createTokenControls(twitch.issuer),
    ],
  };
}

function createFaultCard({network}: PlatformSimulator): PanelCard {
  const createFaultSwitch = (label: string, fault: Interceptor): PanelControl =>
    createSwitch(
      label,
      network.interceptor === fault,
      isOn => (network.interceptor = isOn ? fault : null),
    );
  return {
    ...CARD_DEFAULTS,
    title: 'Platform faults',
    controlRows: [
      [
        createFaultSwitch('No answer', NETWORK_FAULTS.timeout),
        createFaultSwitch('Error 503', NETWORK_FAULTS.unavailable),
        createFaultSwitch('Captive portal', NETWORK_FAULTS.captivePortal),
      ],
    ],
  };
}

export async function startPlatformSimulation(
  host: SimulatorHost,
  getEncoderOutputs: () => Ingest[],
): Promise<PlatformSimulation> {
  const isReceiving = ({serverUrl, streamKey}: Ingest): boolean =>
    getEncoderOutputs().some(
      output => output.serverUrl === serverUrl && output.streamKey === streamKey,
    );
  const simulator = createPlatformSimulator(isReceiving);
  const mount = await host.mountSimulator(simulator.handlers, {
    host: '192.0.2.250',
    preferredPort: 8780,
  });
  return {
    ...simulator,
    config: createPlatformConfig(`http://${mount.host}:${mount.port}`),
    getPanelCards: () => [
      createYouTubeCard(simulator),
      createTwitchCard(
        simulator,
        isReceiving({...simulator.twitch.conditions, serverUrl: TWITCH_INGEST_URL}),
      ),
      createFaultCard(simulator),
    ],
    stopSimulation: () => {},
  };
}
