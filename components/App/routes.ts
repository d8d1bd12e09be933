import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {Platform} from '../../types/platforms';

export type TabParams = {
  Stream: undefined;
  Switcher: undefined;
  Tally: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Destinations: undefined;
  DestinationForm: {destinationId?: string};
  SendToDevice: {destinationId: string};
  Devices: undefined;
  DeviceForm: {switcherId?: string};
  ConnectPlatform: {platform: Platform};
  NewBroadcast: {accountId: string};
  ChooseBroadcast: {accountId: string};
  BroadcastReady: {broadcastId: string};
  Templates: undefined;
  TemplateForm: {templateId?: string};
  FullScreenTally: undefined;
  TallyOptions: undefined;
  PhoneNameForm: undefined;
  Lights: {inputId?: number};
  LightForm: {lightId?: string; announcementId?: string; inputId?: number};
  Privacy: undefined;
  Attributions: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
