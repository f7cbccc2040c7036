import AddGame from './AddGame';
import GameDetail from './GameDetail';
import ImportCollection from './ImportCollection';
import PlayerCollection from './PlayerCollection';
import RandomGame from './RandomGame';
import ScanGame from './ScanGame';

export default [
  {name: 'AddGame', component: AddGame},
  {name: 'ScanGame', component: ScanGame},
  {name: 'ImportCollection', component: ImportCollection},
  {name: 'Game', component: GameDetail},
  {name: 'PlayerCollection', component: PlayerCollection},
  {name: 'RandomGame', component: RandomGame, stage: 'any'},
];
