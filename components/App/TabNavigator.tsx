import {faGear} from '@fortawesome/free-solid-svg-icons/faGear';
import {faLightbulb} from '@fortawesome/free-solid-svg-icons/faLightbulb';
import {faTableCellsLarge} from '@fortawesome/free-solid-svg-icons/faTableCellsLarge';
import {faTowerBroadcast} from '@fortawesome/free-solid-svg-icons/faTowerBroadcast';
import {
  createBottomTabNavigator,
  type BottomTabHeaderProps,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES, SPACING} from '../../styles/metrics';
import AppText from '../Controls/AppText';
import Icon from '../Controls/Icon';
import HomeScreen from '../Screens/Home/HomeScreen';
import SettingsScreen from '../Screens/Settings/SettingsScreen';
import SwitcherScreen from '../Screens/Switcher/SwitcherScreen';
import TallyScreen from '../Screens/Tally/TallyScreen';
import BannerHeader from './BannerHeader';
import Header from './Header';
import type {TabParams} from './routes';
import {renderWithBanners, renderWithoutBanners} from './screenLayout';

const Tab = createBottomTabNavigator<TabParams>();

const TAB_ICONS = {
  Stream: faTowerBroadcast,
  Switcher: faTableCellsLarge,
  Tally: faLightbulb,
  Settings: faGear,
};

function getTabOptions(name: keyof TabParams, bottomInset: number): BottomTabNavigationOptions {
  return {
    header: ({options}) => (
      <Header title={options.title} trailing={options.headerRight?.({canGoBack: false})} />
    ),
    tabBarStyle: {height: SIZES.tabBar + bottomInset},
    tabBarLabelPosition: 'below-icon',
    tabBarIcon: ({focused}) => (
      <Icon icon={TAB_ICONS[name]} color={focused ? 'accent' : 'outline'} size={22} />
    ),
    tabBarLabel: ({focused, children}) => (
      <AppText variant="tab" color={focused ? 'accent' : 'textMuted'} style={styles.label}>
        {children}
      </AppText>
    ),
  };
}

const renderBannerHeader = ({options}: BottomTabHeaderProps) => (
  <BannerHeader title={options.title} />
);

const TabNavigator = () => {
  const {t} = useTranslation();
  const {bottom} = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={({route}) => getTabOptions(route.name, bottom)}
      screenLayout={renderWithBanners}>
      <Tab.Screen name="Stream" component={HomeScreen} options={{title: t('tabs.stream')}} />
      <Tab.Screen
        name="Switcher"
        component={SwitcherScreen}
        layout={renderWithoutBanners}
        options={{title: t('tabs.switcher'), header: renderBannerHeader}}
      />
      <Tab.Screen name="Tally" component={TallyScreen} options={{title: t('tabs.tally')}} />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{title: t('tabs.settings')}}
      />
    </Tab.Navigator>
  );
};

const styles = StyleSheet.create({
  // Reaches into the tab's padding, which "Einstellungen" needs at 320 dp.
  label: {alignSelf: 'stretch', marginHorizontal: -SPACING.md, textAlign: 'center'},
});

export default TabNavigator;
