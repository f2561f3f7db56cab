import { createElement, lazy, useState, type ComponentType, type ReactElement } from 'react';
import type * as Screens from './later-screens';

let loaded: typeof Screens | undefined;

export async function loadLaterScreens(): Promise<typeof Screens> {
  return (loaded = await import('./later-screens'));
}

function later(name: keyof typeof Screens): ComponentType {
  const Fetched = lazy(async () => ({ default: (await loadLaterScreens())[name] }));
  return function LaterScreen(): ReactElement {
    // React holds a lazy screen's spinner for 300 ms, even when the code is already here.
    const [screen] = useState(() => createElement(loaded?.[name] ?? Fetched));
    return screen;
  };
}

/** The named screens, fetched when first shown. They share one file, or what they have in common would load at the start. */
export function onDemand<Name extends keyof typeof Screens>(...names: Name[]): Record<Name, ComponentType> {
  return Object.fromEntries(names.map((name) => [name, later(name)])) as Record<Name, ComponentType>;
}
