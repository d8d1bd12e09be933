import fc from 'fast-check';
import {createPlatformConfig} from '../../../dev/simulators/platforms/platformSimulator';
import {createTwitchApi} from '../../../lib/Apis/twitch/twitchApi';
import {createYouTubeApi} from '../../../lib/Apis/youtube/youtubeApi';

const config = createPlatformConfig('https://platform.example.test');
const context = {accessToken: 'test-access'};

it('treats any unreadable response as a temporary failure', async () => {
  const responses = fc.record({
    status: fc.constantFrom(200, 204, 302, 400, 401, 403, 404, 429, 511),
    headers: fc.constant({}),
    body: fc.oneof(fc.json(), fc.string(), fc.constantFrom('{}', '{"data":[]}', '{"items":[{}]}')),
  });
  await fc.assert(
    fc.asyncProperty(responses, async response => {
      const httpClient = {sendHttpRequest: async () => response};
      const youtube = createYouTubeApi(httpClient, config.youtube);
      const twitch = createTwitchApi(httpClient, config.twitch);
      const results = await Promise.allSettled([
        ...[youtube, twitch].flatMap(api => [
          api.refreshTokens('test-refresh'),
          api.getChannel(context),
          api.getChannelIngest(context, '1'),
        ]),
        youtube.getBroadcast(context, 'id'),
        youtube.transitionBroadcast(context, 'id', 'live'),
        twitch.startDeviceAuthorization(),
        twitch.pollDeviceTokens('test-code'),
        twitch.validateToken(context),
      ]);
      expect(results.map(result => result.reason?.code)).toEqual(
        results.map(() => 'platformUnavailable'),
      );
    }),
    {seed: 1},
  );
});
