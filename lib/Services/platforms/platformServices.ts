import type {Adapters} from '../../../types/adapters';
import {createTwitchApi} from '../../Apis/twitch/twitchApi';
import {createYouTubeApi} from '../../Apis/youtube/youtubeApi';
import type {CoreServices} from '../coreServices';
import {createAccountService, type AccountService} from './accounts';
import {startAccountVerification} from './accountVerification';
import {createTwitchAuthorizer, createYouTubeAuthorizer} from './authorization';
import {createBroadcastRows} from './broadcastRows';
import {createBroadcastSetup, type BroadcastSetup} from './broadcastSetup';
import {createBroadcastTransitions, type BroadcastTransitions} from './broadcastTransitions';
import {createTemplateService, type TemplateService} from './templates';
import {createTokenService} from './tokens';

export type BroadcastService = BroadcastSetup & BroadcastTransitions;

export interface PlatformServices {
  accounts: AccountService;
  broadcasts: BroadcastService;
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
  const dependencies = {...core, ...apis, tokens, rows: createBroadcastRows(core.records, youtube)};
  core.lifecycle.registerTask(() => startAccountVerification(dependencies));

  return {
    accounts: createAccountService({...core, apis, authorizers}),
    broadcasts: {
      ...createBroadcastSetup(dependencies),
      ...createBroadcastTransitions(dependencies),
    },
    templates: createTemplateService(core),
  };
}
