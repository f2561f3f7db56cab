import { account } from './account';
import { admin } from './admin';
import { catalogue } from './catalogue';
import { common } from './common';
import { declaration } from './declaration';
import { fatigue } from './fatigue';
import { gate } from './gate';
import { home } from './home';
import { modules } from './modules';
import { notices } from './notices';

export const en = {
  ...common,
  ...account,
  ...home,
  ...declaration,
  ...gate,
  ...fatigue,
  ...notices,
  ...modules,
  ...admin,
  ...catalogue,
};
