import {faChevronLeft} from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import {faXmark} from '@fortawesome/free-solid-svg-icons/faXmark';
import {NavigationContainer} from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import IconButton from '../Controls/IconButton';
import ConnectPlatform from '../Modals/ConnectPlatform/ConnectPlatform';
import DestinationForm from '../Modals/DestinationForm';
import DeviceForm from '../Modals/DeviceForm';
import KeyCaptureHost from '../Modals/KeyCapture/KeyCaptureHost';
import LightForm from '../Modals/LightForm/LightForm';
import NewBroadcast from '../Modals/NewBroadcast/NewBroadcast';
import PhoneNameForm from '../Modals/PhoneNameForm';
import SendToDevice from '../Modals/SendToDevice';
import TemplateForm from '../Modals/TemplateForm';
import BroadcastReadyScreen from '../Screens/Broadcasts/BroadcastReadyScreen';
import ChooseBroadcastScreen from '../Screens/Broadcasts/ChooseBroadcastScreen';
import TemplatesScreen from '../Screens/Broadcasts/TemplatesScreen';
import DestinationsScreen from '../Screens/Destinations/DestinationsScreen';
import DevicesScreen from '../Screens/Devices/DevicesScreen';
import LightsScreen from '../Screens/Lights/LightsScreen';
import AttributionsScreen from '../Screens/Settings/AttributionsScreen';
import PrivacyScreen from '../Screens/Settings/PrivacyScreen';
import FullScreenTallyScreen from '../Screens/Tally/FullScreenTallyScreen';
import TallyOptionsScreen from '../Screens/Tally/TallyOptionsScreen';
import Header from './Header';
import type {StackParams} from './routes';
import {renderWithBanners, renderWithoutBanners} from './screenLayout';
import TabNavigator from './TabNavigator';
import {useNavigationTheme} from './useNavigationTheme';

type TitledRoute = Exclude<keyof StackParams, 'Tabs' | 'FullScreenTally'>;

const Stack = createNativeStackNavigator<StackParams>();

/** Forms are cards that slide up. A native modal would cover the key capture browser on iOS. */
const FORM_OPTIONS = {animation: 'slide_from_bottom', animationDuration: 250} as const;

const StackHeader = ({navigation, options, route}: NativeStackHeaderProps) => {
  const {t} = useTranslation();
  const isForm = options.animation === FORM_OPTIONS.animation;
  return (
    <Header
      title={options.title ?? t(`screens.${route.name as TitledRoute}`)}
      leading={
        <IconButton
          icon={isForm ? faXmark : faChevronLeft}
          label={t(isForm ? 'common.close' : 'common.back')}
          color="onHeader"
          onPress={navigation.goBack}
        />
      }
    />
  );
};

const renderHeader = (props: NativeStackHeaderProps) => <StackHeader {...props} />;

const RootNavigator = () => (
  <NavigationContainer theme={useNavigationTheme()} documentTitle={{enabled: false}}>
    <KeyCaptureHost>
      <Stack.Navigator screenOptions={{header: renderHeader}} screenLayout={renderWithBanners}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{headerShown: false}}
          layout={renderWithoutBanners}
        />
        <Stack.Screen
          name="FullScreenTally"
          component={FullScreenTallyScreen}
          layout={renderWithoutBanners}
          options={{
            headerShown: false,
            gestureEnabled: false,
            animation: 'none',
            autoHideHomeIndicator: true,
          }}
        />
        <Stack.Screen name="Destinations" component={DestinationsScreen} />
        <Stack.Screen name="Devices" component={DevicesScreen} />
        <Stack.Screen name="ChooseBroadcast" component={ChooseBroadcastScreen} />
        <Stack.Screen name="BroadcastReady" component={BroadcastReadyScreen} />
        <Stack.Screen name="Templates" component={TemplatesScreen} />
        <Stack.Screen name="TallyOptions" component={TallyOptionsScreen} />
        <Stack.Screen name="Lights" component={LightsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Attributions" component={AttributionsScreen} />
        <Stack.Group screenOptions={FORM_OPTIONS}>
          <Stack.Screen name="DestinationForm" component={DestinationForm} />
          <Stack.Screen name="SendToDevice" component={SendToDevice} />
          <Stack.Screen name="DeviceForm" component={DeviceForm} />
          <Stack.Screen name="ConnectPlatform" component={ConnectPlatform} />
          <Stack.Screen name="NewBroadcast" component={NewBroadcast} />
          <Stack.Screen name="TemplateForm" component={TemplateForm} />
          <Stack.Screen name="PhoneNameForm" component={PhoneNameForm} />
          <Stack.Screen name="LightForm" component={LightForm} />
        </Stack.Group>
      </Stack.Navigator>
    </KeyCaptureHost>
  </NavigationContainer>
);

export default RootNavigator;
