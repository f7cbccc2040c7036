import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createScratchDatabase} from '../../../dev/databases.mjs';
import {startTestServer} from '../support/testServer.js';

const server = await startTestServer({
  createDatabase: () => createScratchDatabase('test'),
});
const ada = await server.signUp('Ada');
const search = async typed =>
  (await ada.get(`/api/places?q=${encodeURIComponent(typed)}`)).items;

const FIRST_RESULTS = {
  'Portland, Maine, US': [
    'portland maine',
    'Portland ME',
    'portland, mai',
    '12 Congress St, Portland, ME 04101',
  ],
  'Portland, Oregon, US': [
    'Portland, OR',
    '  PORTLAND ',
    '97205',
    '97205-1234',
    'portl',
    '410 SW Alder St Portland OR',
    "Dave's house, Portland",
    '410 SW Alder St, Portland, OR 97204, USA',
  ],
  'London, Ontario, CA': ['London, ON', 'london canada'],
  'London, England, GB': [
    '221B Baker Street, London',
    '221B Baker Street London NW1 6XE',
    'london uk',
    'London, Greater London',
  ],
  'Munich, Bavaria, DE': [
    'Muenchen',
    'München',
    'munchen',
    'München, Bayern',
    'Marienplatz 8, 80331 München, Deutschland',
  ],
  'São Paulo, São Paulo, BR': ['sao paulo', 'Sa\u0303o Paulo'],
  'St. Louis, Missouri, US': ['Saint Louis', 'st louis', 'St. Louis, MO'],
  'New York City, New York, US': ['NYC', 'new york', 'New York, NY'],
  'Tokyo, Tokyo, JP': ['東京', 'tokyo japan'],
  'San Francisco, California, US': ['san fran'],
  'Seattle, Washington, US': ['Seattle, Washington'],
  'Washington, District of Columbia, US': ['Washington, D.C.', 'washington dc'],
  'Springfield, Oregon, US': ['springfield oregon'],
  'Toronto, Ontario, CA': ['100 Queen St W Toronto ON'],
  'Cupertino, California, US': ['1 Infinite Loop Cupertino CA'],
  'Los Angeles, California, US': ['LA'],
  'Paris, Texas, US': ['paris tx'],
  'Berlin, State of Berlin, DE': ['Berlin 10115', '10115 Berlin'],
  'Perth, Western Australia, AU': ['Perth WA'],
};

for (const [expected, spellings] of Object.entries(FIRST_RESULTS)) {
  test(`finds ${expected} first, however it is typed`, async () => {
    for (const typed of spellings) {
      const [first] = await search(typed);
      assert.equal(
        `${first?.name}, ${first?.region}, ${first?.countryCode}`,
        expected,
        typed,
      );
    }
  });
}

test('finds nothing where no town is named', async () => {
  for (const typed of [
    "Dave's house",
    '',
    ' , ',
    '%',
    '221B',
    '12 North Main Street',
    '12 rue de Rivoli',
  ])
    assert.deepEqual(await search(typed), [], typed);
});

test('a ZIP code has its own time zone', async () => {
  assert.equal((await search('97205'))[0].timezone, 'America/Los_Angeles');
});

test('a pin gets its town and the nearest zone', async () => {
  const place = await ada.get('/api/places/nearest?lat=45.5433&lon=-122.6432');
  assert.deepEqual(
    [place.name, place.timezone],
    ['Portland', 'America/Los_Angeles'],
  );
});
