import {getStateFromPath} from '@react-navigation/native';
import {useEffect} from 'react';
import {openWhenReady} from './openWhenReady';
import routes from './routes';

const ORIGIN = /^(https?:\/\/[^/]+|tablemoot:\/)/i;
// Ids and codes only: a link must not steer an API path or hand a screen its data.
const PLAIN_VALUE = /^[\w-]+$/;

const screens = Object.fromEntries(
  routes.filter(route => route.path).map(route => [route.name, route.path]),
);

function openLink(url) {
  const route =
    url &&
    getStateFromPath(url.replace(ORIGIN, '').replace(/#.*/, ''), {screens})
      ?.routes[0];
  if (!route) return;
  const params = Object.entries(route.params ?? {}).filter(
    ([name]) => name === 'invite' || screens[route.name].includes(`:${name}`),
  );
  if (params.every(([, value]) => PLAIN_VALUE.test(value))) {
    openWhenReady({name: route.name, params: Object.fromEntries(params)});
  }
}

export function useIncomingLinks(links) {
  useEffect(() => {
    links.initialUrl().then(openLink);
    return links.subscribe(openLink);
  }, [links]);
}
