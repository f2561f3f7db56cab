import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Suspense, type ComponentType, type ReactElement } from 'react';
import { Spinner } from '@/components/ui/read-state';
import { tabs, type ScreensOf, type TabName } from '@/constants/routes';
import { CrashGuard } from './crash-guard';

const Stack = createNativeStackNavigator();

export function guarded({ children }: { children: ReactElement }): ReactElement {
  return (
    <CrashGuard>
      <Suspense fallback={<Spinner />}>{children}</Suspense>
    </CrashGuard>
  );
}

/** The navigator of one tab. Its type demands every screen that `constants/routes` puts there. */
export function tabStack<Tab extends TabName>(
  tab: Tab,
  screens: Record<ScreensOf<Tab>, ComponentType>,
): ComponentType {
  return function TabStack(): ReactElement {
    return (
      <Stack.Navigator
        initialRouteName={tabs[tab].first}
        screenOptions={{ headerShown: false }}
        screenLayout={guarded}
      >
        {Object.entries<ComponentType>(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    );
  };
}
