import AddCards from './AddCards';
import Deck from './Deck';
import DeckEditor from './DeckEditor';
import Decks from './Decks';

export default [
  {name: 'Decks', component: Decks},
  {name: 'Deck', component: Deck},
  {name: 'DeckEditor', component: DeckEditor},
  {name: 'AddCards', component: AddCards},
];
