import GroupDetail from './GroupDetail';
import GroupEditor from './GroupEditor';
import GroupEvents from './GroupEvents';
import GroupInvite from './GroupInvite';
import GroupMembers from './members/GroupMembers';
import RecurrenceEditor from './recurrence/RecurrenceEditor';

export default [
  {name: 'Group', component: GroupDetail},
  {name: 'GroupEditor', component: GroupEditor},
  {name: 'GroupEvents', component: GroupEvents},
  {name: 'GroupInvite', component: GroupInvite, path: 'g/:code'},
  {name: 'GroupMembers', component: GroupMembers},
  {name: 'RecurrenceEditor', component: RecurrenceEditor},
];
