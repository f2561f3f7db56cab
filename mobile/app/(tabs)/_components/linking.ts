import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { screens, tabs } from '@/constants/routes';

function pathsIn(tab: string | null): Record<string, string> {
  return Object.fromEntries(
    Object.entries(screens).flatMap(([name, [home, path]]) => (home === tab ? [[name, path]] : [])),
  );
}

const tabConfigs = Object.entries(tabs).map(([tab, { first }]) => [
  tab,
  { initialRouteName: first, screens: pathsIn(tab) },
]);

/** Gives each screen an address, so that a browser's Back and Reload work. */
export const linking = {
  prefixes: ['workplace://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabConfigs) }, ...pathsIn(null) },
  },
} as LinkingOptions<ParamListBase>;
