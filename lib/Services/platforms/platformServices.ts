import type {Adapters} from '../../../types/adapters';
import type {ReadonlyStore} from '../../../types/store';
import {createTwitchApi} from '../../Apis/twitch/twitchApi';
import {createYouTubeApi} from '../../Apis/youtube/youtubeApi';
import type {CoreServices} from '../coreServices';
import {createAccountService, type AccountService} from './accounts';
import {startAccountVerification} from './accountVerification';
import {createTwitchAuthorizer, createYouTubeAuthorizer} from './authorization';
import {createBroadcastReports, type BroadcastReportState} from './broadcastReports';
import {createBroadcastRows} from './broadcastRows';
import {createBroadcastSetup, type BroadcastSetup} from './broadcastSetup';
import {createBroadcastSync, type BroadcastSync} from './broadcastSync';
import {createBroadcastTransitions, type BroadcastTransitions} from './broadcastTransitions';
import {createPlatformKeyService, type PlatformKeyService} from './platformKeys';
import {createTemplateService, type TemplateService} from './templates';
import {createTokenService} from './tokens';

export interface PlatformServices {
  accounts: AccountService;
  broadcasts: BroadcastSetup & BroadcastSync & BroadcastTransitions;
  broadcastReports: ReadonlyStore<BroadcastReportState>;
  platformKeys: PlatformKeyService;
  templates: TemplateService;
}

export function createPlatformServices(
  {network, system}: Adapters,
  core: CoreServices,
): PlatformServices {
  const youtube = createYouTubeApi(network.transport, core.config.youtube);
  const twitch = createTwitchApi(network.transport, core.config.twitch);
  const apis = {youtube, twitch};
  const authorizers = {
    youtube: createYouTubeAuthorizer(system.authBrowser, core.config.youtube),
    twitch: createTwitchAuthorizer({...core, twitch, links: system.links}),
  };
  const tokens = createTokenService({...core, apis});
  const reports = createBroadcastReports(core.lifecycle);
  const rows = createBroadcastRows(core.records, youtube, reports);
  const dependencies = {...core, ...apis, tokens, rows, reports};
  const setup = createBroadcastSetup(dependencies);
  core.lifecycle.registerTask(() => startAccountVerification(dependencies));

  return {
    accounts: createAccountService({...core, apis, authorizers}),
    broadcasts: {
      ...setup,
      ...createBroadcastSync(dependencies),
      ...createBroadcastTransitions(dependencies),
    },
    broadcastReports: reports.store,
    platformKeys: createPlatformKeyService({...core, apis, tokens, setup}),
    templates: createTemplateService(core),
  };
}
