import {UUID} from '@tablemoot/rules/fields';
import {findVisibleEvent, unlessHidden} from '../events/access.js';
import {sendCalendar} from '../events/calendar.js';
import {viewerOf} from '../events/requests.js';
import {androidAssociation, appleAssociation} from './associations.js';
import {eventPage, MISSING_EVENT_PAGE} from './eventPage.js';
import {sendLinkPage} from './index.js';

const LINKED_TOOLS = ['fingers', 'spin', 'youngest', 'order'];

export function linkPageRoutes(app, context) {
  const {db, settings} = context;

  // Not named `:id`, so that a link cut short gets this page and not JSON.
  app.get('/e/:event', async (request, reply) => {
    const id = request.params.event;
    if (!UUID.test(id)) return sendLinkPage(reply, MISSING_EVENT_PAGE);
    const {invite} = viewerOf(request);
    const event = await unlessHidden(findVisibleEvent(db, id, {invite}));
    return sendLinkPage(
      reply,
      event
        ? eventPage(event, invite)
        : {...MISSING_EVENT_PAGE, appPath: `/e/${id}`},
    );
  });

  app.get('/e/:id/calendar.ics', (request, reply) =>
    sendCalendar(reply, context, request.params.id, viewerOf(request)),
  );

  for (const tool of LINKED_TOOLS)
    app.get(`/toolbox/${tool}`, (request, reply) =>
      sendLinkPage(reply, {
        title: 'The Tablemoot toolbox',
        text: 'Pick who goes first, count rounds, track turns and keep score. It needs no account and works offline.',
        appPath: `/toolbox/${tool}`,
      }),
    );

  app.get('/.well-known/apple-app-site-association', async () =>
    appleAssociation(settings),
  );
  app.get('/.well-known/assetlinks.json', async () =>
    androidAssociation(settings),
  );
}
