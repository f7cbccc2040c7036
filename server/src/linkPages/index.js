import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {Eta} from 'eta';

const read = name => readFileSync(new URL(name, import.meta.url), 'utf8');

const eta = new Eta();
const template = eta.compile(read('page.eta'));
const style = read('page.css');

const HEADERS = {
  'content-security-policy': `default-src 'none'; style-src 'sha256-${hash('sha256', style, 'base64')}'; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  'x-content-type-options': 'nosniff',
  'referrer-policy': 'no-referrer',
  'cache-control': 'no-store',
};

/**
 * Sends the page that a link shows to someone without the app. All text is escaped.
 *
 * - `kicker` is a short line above `title`, and `text` a paragraph below it.
 * - `facts` are `{label, value}`, and `links` are further buttons, `{label, href}`.
 * - `appPath`, such as `/e/1`, is what "Open in the app" opens.
 * - `isPrivate: false` lets search engines list the page.
 */
export function sendLinkPage(
  reply,
  {status = 200, isPrivate = true, facts = [], links = [], ...page},
) {
  const summary = page.text ?? facts.map(fact => fact.value).join(' · ');
  return reply
    .status(status)
    .type('text/html; charset=utf-8')
    .headers({...HEADERS, ...(isPrivate && {'x-robots-tag': 'noindex'})})
    .send(
      eta.render(template, {...page, isPrivate, facts, links, summary, style}),
    );
}
