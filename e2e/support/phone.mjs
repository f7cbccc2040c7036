import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';

const PHONES = {
  390: {height: 844, insets: {top: 47, bottom: 34}},
  320: {height: 568, insets: {top: 20, bottom: 0}},
};
const SERVER_PATHS = /\/(api\/|health)/;
// Rules about a web page's keyboard and title, which a phone screen does not have.
const WEB_ONLY_RULES = [
  'scrollable-region-focusable',
  'aria-hidden-focus',
  'document-title',
];

// Unlike the browser's offline mode, this still lets the app itself be loaded again.
async function connectionSwitch(context) {
  let isOffline = false;
  const sockets = new Set();
  await context.route(SERVER_PATHS, route =>
    isOffline ? route.abort() : route.fallback(),
  );
  await context.routeWebSocket(/socket\.io/, socket => {
    if (isOffline) return socket.close();
    sockets.add(socket).add(socket.connectToServer());
  });
  return async (page, offline) => {
    isOffline = offline;
    if (offline) await Promise.all([...sockets].map(socket => socket.close()));
    sockets.clear();
    await page.evaluate(
      name => window.dispatchEvent(new Event(name)),
      offline ? 'offline' : 'online',
    );
  };
}

/**
 * Opens the app on a phone of its own, signed in as `person` if given. Other
 * options go to the browser context. PHONE_WIDTH=320 runs any test on a small phone.
 */
export async function openPhone(
  browser,
  {
    person,
    origin = process.env.E2E_PREVIEW_URL,
    path = '/',
    width = Number(process.env.PHONE_WIDTH ?? 390),
    ...options
  } = {},
) {
  const {height, insets} = PHONES[width];
  const session = person && {
    name: 'session',
    value: JSON.stringify({userId: person.id, token: person.token}),
  };
  const context = await browser.newContext({
    baseURL: origin,
    viewport: {width, height},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    permissions: [],
    storageState: {
      cookies: [],
      origins: session ? [{origin, localStorage: [session]}] : [],
    },
    ...options,
  });
  const setOffline = await connectionSwitch(context);
  const page = await context.newPage();
  const cdp = await context.newCDPSession(page);
  await cdp.send('Emulation.setSafeAreaInsetsOverride', {insets});
  const crashes = [];
  page.on('pageerror', error => crashes.push(error.stack));
  await page.goto(path);

  const byRole = role => name => page.getByRole(role, {name, exact: true});
  return Object.assign(page, {
    cdp,
    crashes,
    button: byRole('button'),
    tab: byRole('tab'),
    radio: byRole('radio'),
    toggle: byRole('switch'),
    field: byRole('textbox'),
    heading: byRole('heading'),
    /** Text on the screen in front: those behind it stay mounted. */
    text: text =>
      page
        .getByText(text)
        .and(page.locator(':not([aria-hidden="true"] *)'))
        .filter({visible: true}),
    goOffline: () => setOffline(page, true),
    goOnline: () => setOffline(page, false),
    /** A force-quit and a cold launch. */
    relaunch: () => page.goto('/'),
    /** A link tapped while the app is running. */
    openLink: link =>
      page.evaluate(url => {
        window.history.pushState(null, '', url);
        window.dispatchEvent(new Event('popstate'));
      }, link),
    /** Saves a screenshot under test-results/screens, and checks the screen's accessibility. */
    async review(name) {
      await page.waitForTimeout(400);
      await page.screenshot({
        path: `test-results/screens/${width}/${name}.png`,
      });
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
        .disableRules(WEB_ONLY_RULES)
        .analyze();
      expect
        .soft(
          violations.flatMap(({id, nodes}) =>
            nodes.map(
              node =>
                `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '')}`,
            ),
          ),
          name,
        )
        .toEqual([]);
    },
  });
}
