const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#039;',
};
const escape = text => text.replace(/[&<>"']/g, letter => ENTITIES[letter]);

const xmlReply = (xml, status = 200) => ({
  status,
  headers: {'content-type': 'text/xml; charset=utf-8'},
  body: `<?xml version="1.0" encoding="utf-8"?>\n${xml}`,
});

const itemsReply = items => xmlReply(`<items>${items.join('\n')}</items>`);

const ratings = game =>
  `<usersrated value="${game.ratingCount}"/><average value="${game.rating}"/>`;

/** Each hit is `{id, name, nameType?}`. */
export const searchReply = hits =>
  itemsReply(
    hits.map(
      ({id, name, nameType = 'primary'}) => `<item type="boardgame" id="${id}">
        <name type="${nameType}" value="${escape(name)}"/>
      </item>`,
    ),
  );

export const thingsReply = games =>
  itemsReply(
    games.map(
      game => `<item type="boardgame" id="${game.id}">
        <name type="primary" sortindex="1" value="${escape(game.name)}"/>
        <yearpublished value="${game.year}"/>
        <minplayers value="${game.minPlayers}"/>
        <maxplayers value="${game.maxPlayers}"/>
        <playingtime value="${game.playTime}"/>
        <statistics page="1"><ratings>${ratings(game)}</ratings></statistics>
      </item>`,
    ),
  );

export const collectionReply = games =>
  itemsReply(
    games.map(
      game => `<item objecttype="thing" objectid="${game.id}" subtype="boardgame">
        <name sortindex="1">${escape(game.name)}</name>
        <yearpublished>${game.year}</yearpublished>
        <stats minplayers="${game.minPlayers}" maxplayers="${game.maxPlayers}" playingtime="${game.playTime}">
          <rating value="N/A">${ratings(game)}</rating>
        </stats>
        <status own="1"/>
      </item>`,
    ),
  );

export const QUEUED_REPLY = xmlReply(
  '<message>This collection is being prepared. Ask again later.</message>',
  202,
);

export const UNKNOWN_USER_REPLY = xmlReply(
  '<errors><error><message>Invalid username specified</message></error></errors>',
);
