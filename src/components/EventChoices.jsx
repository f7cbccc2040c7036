// The choices that an event, a recurring night and a finalized plan all ask for.
import {DIFFICULTIES, VISIBILITIES} from '@tablemoot/rules/events';
import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import ChoiceField, {optionsOf} from './ChoiceField';
import {GAME_SYSTEM_ICONS} from './Glyphs';

export const GAME_SYSTEM_OPTIONS = optionsOf(GAME_SYSTEMS).map(option => ({
  ...option,
  icon: GAME_SYSTEM_ICONS[option.value],
}));

export function GameSystemField(field) {
  return (
    <ChoiceField label="Game system" options={GAME_SYSTEM_OPTIONS} {...field} />
  );
}

export function DifficultyField(field) {
  const {label, meaning} = DIFFICULTIES[field.value];
  return (
    <ChoiceField
      label="Difficulty"
      hint={`${label}: ${meaning}`}
      options={optionsOf(DIFFICULTIES)}
      {...field}
    />
  );
}

function describeAudience({visibility, hasGroup, location}) {
  if (visibility === 'private')
    return `Only ${hasGroup ? 'the group and ' : ''}people with your link can see it.`;
  return location?.kind === 'home'
    ? 'Anyone nearby can find it and register. They get your address only when you share it.'
    : 'Anyone nearby can find it and register.';
}

export function VisibilityField({hasGroup, location, ...field}) {
  return (
    <ChoiceField
      label="Visibility"
      hint={describeAudience({visibility: field.value, hasGroup, location})}
      options={optionsOf(VISIBILITIES)}
      {...field}
    />
  );
}
