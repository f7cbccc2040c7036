import {openWhenReady} from '../../navigation/openWhenReady';

const SCREENS = {
  event: 'Event',
  group: 'Group',
  plan: 'Plan',
  chat: 'Chat',
  badges: 'Badges',
};

/** The one way from a notice to its screen: inbox, banner and push all use it. */
export function openNotice({target: {type, ...params}}) {
  if (SCREENS[type]) openWhenReady({name: SCREENS[type], params});
}
