import AddCards from './AddCards';
import Deck from './Deck';
import Decks from './Decks';

export default [
  {name: 'Decks', component: Decks},
  {name: 'Deck', component: Deck},
  {name: 'AddCards', component: AddCards},
];
