import { backup } from './backup';
import { budget } from './budget';
import { cash } from './cash';
import { chat } from './chat';
import { common } from './common';
import { entries } from './entries';
import { expense } from './expense';
import { exports } from './exports';
import { forecast } from './forecast';
import { home } from './home';
import { inbound } from './inbound';
import { ledger } from './ledger';
import { payments } from './payments';
import { people } from './people';
import { flaws, problems } from './problems';
import { purses } from './purses';
import { reader } from './reader';
import { receipts } from './receipts';
import { rounds } from './rounds';
import { sample } from './sample';
import { settings } from './settings';
import { settle } from './settle';
import { sharing } from './sharing';
import { shell } from './shell';
import { statement } from './statement';
import { terms } from './terms';

export const en = {
  backup,
  budget,
  cash,
  chat,
  common,
  entries,
  expense,
  exports,
  flaws,
  forecast,
  home,
  inbound,
  ledger,
  payments,
  people,
  problems,
  purses,
  reader,
  receipts,
  rounds,
  sample,
  settings,
  settle,
  sharing,
  shell,
  statement,
  terms,
};
