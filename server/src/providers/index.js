import {createProviderClient} from './client.js';

export const createBggClient = context =>
  createProviderClient(context, {
    ...context.settings.bgg,
    id: 'bgg',
    name: 'BoardGameGeek',
    headers: {
      Accept: 'application/xml, text/xml',
      Authorization: `Bearer ${context.settings.bgg.token}`,
    },
    defaultPauseMs: 10_000,
  });

export const createScryfallClient = context =>
  createProviderClient(context, {
    ...context.settings.scryfall,
    id: 'scryfall',
    name: 'Scryfall',
    headers: {Accept: 'application/json'},
    defaultPauseMs: 60_000,
  });
