import MyEvents from './MyEvents';

export default [{name: 'MyEvents', component: MyEvents}];
