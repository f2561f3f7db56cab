import {
  CommonActions,
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import { use, useMemo } from 'react';
import { screens, tabs, type ScreenArgs, type ScreenName } from '@/constants/routes';

export interface Go {
  to<Name extends ScreenName>(name: Name, ...args: ScreenArgs<Name>): void;
  /** Within one tab: Back will skip the screen that is left. */
  instead<Name extends ScreenName>(name: Name, ...args: ScreenArgs<Name>): void;
  back(): void;
}

const paramsOf = (id?: string): object | undefined => (id ? { id } : undefined);

/**
 * A record opens over whatever its tab shows. Navigating alone would replace or close
 * screens with no word from their leave guard, and drop what was being typed there.
 */
function pushOver(
  root: NavigationState | undefined,
  name: ScreenName,
  id: string,
): NavigationAction | undefined {
  const stack = root?.routes[0]?.state?.routes.find((tab) => tab.name === screens[name][0])?.state;
  const top = stack?.routes.at(-1);
  const shown = top?.name === name && (top.params as { id: string }).id === id;
  return stack?.key && !shown ? { ...StackActions.push(name, { id }), target: stack.key } : undefined;
}

export function useGo(): Go {
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);
  return useMemo(
    () => ({
      to(name, ...[id]) {
        const [tab] = screens[name];
        if (tab === null) return navigation.dispatch(CommonActions.navigate(name));
        const push = id && pushOver(container?.getRootState(), name, id);
        if (push) navigation.dispatch(push);
        // `initial: false` keeps the tab's first screen beneath, for Back to land on.
        const target = { screen: name, params: paramsOf(id), initial: tabs[tab].first === name, pop: true };
        navigation.dispatch(CommonActions.navigate('Tabs', { screen: tab, params: target }, { pop: true }));
      },
      instead: (name, ...[id]) => navigation.dispatch(StackActions.replace(name, paramsOf(id))),
      back: () => navigation.goBack(),
    }),
    [navigation, container],
  );
}

/** The id in this screen's address. */
export function useRouteId(): string {
  return (useRoute().params as { id: string }).id;
}
