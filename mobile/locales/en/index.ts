import { account } from './account';
import { common } from './common';
import { declaration } from './declaration';
import { gate } from './gate';
import { home } from './home';

export const en = { ...common, ...account, ...home, ...declaration, ...gate };
