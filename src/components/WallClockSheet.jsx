import {useState} from 'react';
import Button from './Button';
import Sheet from './Sheet';

function Choice({picker: Picker, value, onChoose, ...limits}) {
  const [chosen, setChosen] = useState(value);
  return (
    <>
      <Picker {...limits} value={chosen} onChange={setChosen} />
      <Button
        title="Done"
        disabled={!chosen}
        onPress={() => onChoose(chosen)}
      />
    </>
  );
}

/** Gives an inline date or time `picker` a sheet and a Done button. */
export default function WallClockSheet({title, visible, onClose, ...choice}) {
  return (
    <Sheet ownGestures {...{title, visible, onClose}}>
      <Choice {...choice} />
    </Sheet>
  );
}
