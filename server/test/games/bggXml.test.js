import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  readCollection,
  readSearch,
  readThings,
} from '../../src/games/bggXml.js';

test('one hit is a list, and a title of digits stays text', () => {
  const xml = `<items><item type="boardgame" id="421"><name type="primary" value="1830"/></item></items>`;
  assert.deepEqual(readSearch(xml), [
    {id: 421, name: '1830', isPrimaryName: true},
  ]);
});

test('search drops video games and decodes names once', () => {
  const hits = readSearch(`<items>
    <item type="videogame" id="1"><name type="primary" value="Moot"/></item>
    <item type="boardgame" id="2"><name type="alternate" value="King&#039;s &amp; &quot;Co&quot; &amp;lt;"/></item>
  </items>`);
  assert.deepEqual(hits, [
    {id: 2, name: `King's & "Co" &lt;`, isPrimaryName: false},
  ]);
});

test('a thing may have no play time, a negative year and a picture with no scheme', () => {
  const games = readThings(`<items>
    <item><error message="Invalid Item"/></item>
    <item type="boardgame" id="7">
      <thumbnail>//images.example/7.jpg</thumbnail>
      <name type="alternate" value="Kiesel"/><name type="primary" value="Pebbles"/>
      <yearpublished value="-2200"/>
      <minplayers value="2"/><maxplayers value="2"/><playingtime value="0"/>
      <statistics><ratings><usersrated value="0"/><average value="0"/></ratings></statistics>
    </item>
  </items>`);
  assert.deepEqual(games, [
    {
      id: 7,
      name: 'Pebbles',
      year: -2200,
      minPlayers: 2,
      maxPlayers: 2,
      playTime: null,
      thumbUrl: 'https://images.example/7.jpg',
      rating: null,
      ratingCount: null,
    },
  ]);
});

test("a collection gives owned games under their own name, with everyone's rating", () => {
  const {games} = readCollection(`<items>
    <item objectid="5">
      <name sortindex="5">Der Markt</name><originalname>The Market</originalname>
      <thumbnail> http://images.example/5.jpg </thumbnail>
      <stats minplayers="2" maxplayers="4">
        <rating value="10"><usersrated value="90"/><average value="6.54321"/></rating>
      </stats>
      <status own="1"/>
      <version><item id="99"><name value="German edition"/></item></version>
    </item>
    <item objectid="6"><name>Wished For</name><status own="0" wishlist="1"/></item>
  </items>`);
  assert.deepEqual(games, [
    {
      id: 5,
      name: 'The Market',
      year: null,
      minPlayers: 2,
      maxPlayers: 4,
      playTime: null,
      thumbUrl: 'https://images.example/5.jpg',
      rating: 6.54,
      ratingCount: 90,
    },
  ]);
});

test('a web page, another error or half a reply is never read as a short list', () => {
  for (const body of [
    '',
    '<html><body>Just a moment</body></html>',
    '<error message="Invalid type"/>',
    '<errors><error><message>Database busy</message></error></errors>',
    '<items><item objectid="1"><name>One</name></item>',
  ]) {
    for (const read of [readSearch, readThings, readCollection])
      assert.throws(() => read(body), undefined, `${read.name}: ${body}`);
  }
});
