import {useState} from 'react';
import Column from './Column';
import SearchPill from './SearchPill';
import TownSuggestions from './TownSuggestions';

/** A search box with its towns. `children` show until something is typed. */
export default function TownSearch({onChoose, children}) {
  const [typed, setTyped] = useState('');
  return (
    <Column gap="md">
      <SearchPill
        label="Search for a city"
        value={typed}
        onChange={setTyped}
        autoFocus
      />
      {typed.trim() ? (
        <TownSuggestions typed={typed} onChoose={onChoose} />
      ) : (
        children
      )}
    </Column>
  );
}
