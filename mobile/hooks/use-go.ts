import { CommonActions, StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useMemo } from 'react';
import { screens, tabs, type ScreenArgs, type ScreenName } from '@/constants/routes';

export interface Go {
  to<Name extends ScreenName>(name: Name, ...args: ScreenArgs<Name>): void;
  /** Within one tab: Back will skip the screen that is left. */
  instead<Name extends ScreenName>(name: Name, ...args: ScreenArgs<Name>): void;
  back(): void;
}

const paramsOf = (id?: string): object | undefined => (id ? { id } : undefined);

export function useGo(): Go {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      to(name, ...[id]) {
        const [tab] = screens[name];
        if (tab === null) return navigation.dispatch(CommonActions.navigate(name));
        // `initial: false` keeps the tab's first screen beneath, for Back to land on.
        const target = { screen: name, params: paramsOf(id), initial: tabs[tab].first === name, pop: true };
        navigation.dispatch(CommonActions.navigate('Tabs', { screen: tab, params: target }, { pop: true }));
      },
      instead: (name, ...[id]) => navigation.dispatch(StackActions.replace(name, paramsOf(id))),
      back: () => navigation.goBack(),
    }),
    [navigation],
  );
}

/** The id in this screen's address. */
export function useRouteId(): string {
  return (useRoute().params as { id: string }).id;
}
