import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { enableScreens } from 'react-native-screens';
import { tabs, type TabName } from '@/constants/routes';
import { colors } from '@/constants/theme';
import { useUser } from '@/hooks/auth/use-account';
import { linking } from './_components/linking';
import { NoticeBanner } from './_components/notice-banner';
import { loadLaterScreens, onDemand } from './_components/on-demand';
import { TabBar } from './_components/tab-bar';
import { guarded } from './_components/tab-stack';
import { UnlockGate } from './_components/unlock-gate';
import AdminLayout from './admin/_layout';
import CredentialLayout from './credential/_layout';
import GuardLayout from './guard/_layout';
import HomeLayout from './home/_layout';
import ProfileLayout from './profile/_layout';

// Off by default on the web, where a keyboard could then reach the tabs that are out of view.
if (Platform.OS === 'web') enableScreens();

const Root = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };

const { Notices, Outbox } = onDemand('Notices', 'Outbox');
const layouts: Record<TabName, ComponentType> = {
  HomeTab: HomeLayout,
  CredentialTab: CredentialLayout,
  GuardTab: GuardLayout,
  AdminTab: AdminLayout,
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

function underBanner({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <NoticeBanner />
    </>
  );
}

function clearOfHomeBar(screen: { children: ReactElement }): ReactElement {
  return (
    <SafeAreaView edges={['bottom']} style={{ flex: 1 }}>
      {guarded(screen)}
    </SafeAreaView>
  );
}

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  // Once the first screen is up, and before the signal goes.
  useEffect(() => {
    const timer = setTimeout(() => loadLaterScreens().catch(() => {}), 400);
    return () => clearTimeout(timer);
  }, []);
  return (
    <UnlockGate>
      <NavigationContainer
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Root.Navigator screenOptions={{ headerShown: false }} layout={underBanner}>
          <Root.Screen name="Tabs" component={Tabs} />
          <Root.Group screenLayout={clearOfHomeBar}>
            <Root.Screen name="Notices" component={Notices} />
            <Root.Screen name="Outbox" component={Outbox} />
          </Root.Group>
        </Root.Navigator>
      </NavigationContainer>
    </UnlockGate>
  );
}
