// Hermes has no `crypto`, which uuid needs.
import 'react-native-get-random-values';
import {TWITCH_CLIENT_ID, YOUTUBE_ANDROID_CLIENT_ID, YOUTUBE_IOS_CLIENT_ID} from '@env';
import {AppRegistry, Platform} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './lib/Compat/createNativeAdapters';
import {createAppServices} from './lib/Services/createAppServices';
import {version as appVersion} from './package.json';
import {DEFAULT_CALL_PORT} from './types/lights';

const youtubeClientId = Platform.OS === 'ios' ? YOUTUBE_IOS_CLIENT_ID : YOUTUBE_ANDROID_CLIENT_ID;

const services = createAppServices(createNativeAdapters(), {
  appVersion,
  callPort: DEFAULT_CALL_PORT,
  youtube: {
    clientId: youtubeClientId || null,
    redirectUrl: 'app.tallycue:/oauth2redirect',
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenUrl: 'https://oauth2.googleapis.com/token',
    apiBaseUrl: 'https://www.googleapis.com/youtube/v3',
    watchUrl: 'https://www.youtube.com/watch',
  },
  twitch: {
    clientId: TWITCH_CLIENT_ID || null,
    authBaseUrl: 'https://id.twitch.tv/oauth2',
    apiBaseUrl: 'https://api.twitch.tv/helix',
    ingestUrl: 'rtmp://ingest.global-contribute.live-video.net/app',
  },
});

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
