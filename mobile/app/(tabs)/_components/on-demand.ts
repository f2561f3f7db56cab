import { lazy, type ComponentType } from 'react';
import type * as Screens from './later-screens';

export const loadLaterScreens = (): Promise<typeof Screens> => import('./later-screens');

/** The named screens, fetched when first shown. They share one file, or what they have in common would load at the start. */
export function onDemand<Name extends keyof typeof Screens>(...names: Name[]): Record<Name, ComponentType> {
  const screens = names.map((name) => [
    name,
    lazy(async () => ({ default: (await loadLaterScreens())[name] })),
  ]);
  return Object.fromEntries(screens) as Record<Name, ComponentType>;
}
