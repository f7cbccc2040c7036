import Chat from './Chat';

export default [{name: 'Chat', component: Chat}];
