import type { LinkingOptions, ParamListBase } from '@react-navigation/native';
import { screens, tabs } from '@/constants/routes';

const tabConfigs = Object.entries(tabs).map(([tab, { first }]) => {
  const paths = Object.entries(screens).flatMap(([name, [home, path]]) =>
    home === tab ? [[name, path]] : [],
  );
  return [tab, { initialRouteName: first, screens: Object.fromEntries(paths) }];
});

/** Gives each screen an address, so that a browser's Back and Reload work. */
export const linking = {
  prefixes: ['workplace://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: Object.fromEntries(tabConfigs) } },
  },
} as LinkingOptions<ParamListBase>;
