import { account } from './account';
import { alerts } from './alerts';
import { board } from './board';
import { boxing } from './boxing';
import { coach } from './coach';
import { common } from './common';
import { demo } from './demo';
import { errors } from './errors';
import { following } from './following';
import { push } from './push';
import { search } from './search';
import { staff } from './staff';
import { tournament } from './tournament';
import { webCard } from './webCard';

export const ru = {
  common,
  errors,
  boxing,
  search,
  following,
  alerts,
  push,
  staff,
  tournament,
  board,
  account,
  coach,
  webCard,
  demo,
};
