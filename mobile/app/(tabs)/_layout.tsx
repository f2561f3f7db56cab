import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { tabs, type TabName } from '@/constants/routes';
import { colors } from '@/constants/theme';
import { useUser } from '@/hooks/auth/use-account';
import { linking } from './_components/linking';
import { TabBar } from './_components/tab-bar';
import CredentialLayout from './credential/_layout';
import GuardLayout from './guard/_layout';
import HomeLayout from './home/_layout';
import ProfileLayout from './profile/_layout';

// Off by default on the web, where a keyboard could then reach the tabs that are out of view.
if (Platform.OS === 'web') enableScreens();

const Root = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const layouts: Record<TabName, ComponentType> = {
  HomeTab: HomeLayout,
  CredentialTab: CredentialLayout,
  GuardTab: GuardLayout,
  ProfileTab: ProfileLayout,
};

function Tabs(): ReactElement {
  const { roles } = useUser();
  const allowed = (Object.keys(tabs) as TabName[]).filter(
    (name) => !tabs[name].role || roles.includes(tabs[name].role),
  );
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {allowed.map((name) => (
        <Tab.Screen key={name} name={name} component={layouts[name]} />
      ))}
    </Tab.Navigator>
  );
}

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Root.Navigator screenOptions={{ headerShown: false }}>
        <Root.Screen name="Tabs" component={Tabs} />
      </Root.Navigator>
    </NavigationContainer>
  );
}
