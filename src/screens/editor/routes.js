import EventEditor from './EventEditor';

export default [{name: 'EventEditor', component: EventEditor}];
