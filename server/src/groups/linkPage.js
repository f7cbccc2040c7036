import {sendLinkPage} from '../linkPages/index.js';
import {findGroupByInvite} from './joining.js';

const DEAD_INVITE_PAGE = {
  status: 404,
  title: 'This invite does not work',
  text: 'Ask someone who runs the group for a new link.',
};

/** Counts only: the page names nobody. */
const invitePage = group => ({
  kicker: "You're invited to a gaming group",
  title: group.name,
  text: group.description,
  facts: [
    {label: 'Members', value: String(group.memberCount)},
    {
      label: 'Joining',
      value:
        group.joinPolicy === 'request'
          ? 'An admin approves each new member'
          : 'This link lets you straight in',
    },
  ],
  appPath: `/g/${group.inviteCode}`,
});

export function linkPageRoutes(app, {db}) {
  app.get('/g/:code', async ({params}, reply) => {
    const group = await findGroupByInvite(db, params.code);
    return sendLinkPage(reply, group ? invitePage(group) : DEAD_INVITE_PAGE);
  });
}
