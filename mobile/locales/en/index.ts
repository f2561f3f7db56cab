import { account } from './account';
import { admin } from './admin';
import { common } from './common';
import { declaration } from './declaration';
import { fatigue } from './fatigue';
import { gate } from './gate';
import { home } from './home';
import { notices } from './notices';

export const en = {
  ...common,
  ...account,
  ...home,
  ...declaration,
  ...gate,
  ...fatigue,
  ...notices,
  ...admin,
};
