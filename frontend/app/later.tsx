import type { ComponentType } from 'react';
import * as screens from './laterScreens';

/** A screen by its name. A phone's bundle is one file, so there is nothing to fetch. */
export function laterScreen(name: keyof typeof screens): ComponentType {
  return Reflect.get(screens, name);
}

export function fetchLaterScreens(): void {}
