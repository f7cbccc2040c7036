import ChooseName from './ChooseName';
import EnterCode from './EnterCode';
import EnterEmail from './EnterEmail';
import LoadingAccount from './LoadingAccount';
import Welcome from './Welcome';

export default [
  {name: 'Welcome', component: Welcome, stage: 'signedOut'},
  {name: 'EnterEmail', component: EnterEmail, stage: 'signedOut'},
  {name: 'EnterCode', component: EnterCode, stage: 'signedOut'},
  {name: 'LoadingAccount', component: LoadingAccount, stage: 'loadingAccount'},
  {name: 'ChooseName', component: ChooseName, stage: 'unnamed'},
];
