import {GAME_SYSTEMS, pointsRule} from '@tablemoot/rules/gameSystems';
import {useState} from 'react';
import ChoiceField from '../../components/ChoiceField';
import TextField from '../../components/TextField';

const ANY = {value: null, label: 'Any'};
const OTHER = {value: '', label: 'Other'};

export default function FormatFields({form}) {
  const {gameSystem, format, points} = form.values;
  const {formats, formatsAreFixed} = GAME_SYSTEMS[gameSystem];
  // On its way to "Draft cube", typing passes through the preset "Draft".
  const [lastTyped, setLastTyped] = useState();
  const isOther =
    format !== null && (format === lastTyped || !formats.includes(format));
  const presets = formats.map(value => ({value, label: value}));
  const rule = pointsRule(gameSystem, format);
  const {error} = form.field('format');

  function choose(chosen) {
    if (chosen === (isOther ? OTHER.value : format)) return;
    setLastTyped();
    form.change({
      format: chosen,
      points: pointsRule(gameSystem, chosen)?.usual ?? null,
    });
  }

  function type(typed) {
    setLastTyped(typed);
    form.change({format: typed});
  }

  return (
    <>
      <ChoiceField
        label="Format"
        options={[ANY, ...presets, ...(formatsAreFixed ? [] : [OTHER])]}
        value={isOther ? OTHER.value : format}
        error={isOther ? undefined : error}
        onChange={choose}
      />
      {isOther && (
        <TextField
          label="Format name"
          value={format}
          error={error}
          onChange={type}
        />
      )}
      {rule && (
        <TextField
          label={rule.label}
          placeholder="Optional"
          inputMode="numeric"
          maxLength={7}
          error={form.field('points').error}
          value={points?.toString()}
          onChange={typed =>
            form.change({points: Number(typed.replace(/\D/g, '')) || null})
          }
        />
      )}
    </>
  );
}
