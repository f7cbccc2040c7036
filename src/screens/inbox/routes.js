import Inbox from './Inbox';

export default [{name: 'Inbox', component: Inbox}];
