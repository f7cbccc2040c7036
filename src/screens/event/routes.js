import EventDetail from './EventDetail';

export default [{name: 'Event', component: EventDetail, path: 'e/:id'}];
