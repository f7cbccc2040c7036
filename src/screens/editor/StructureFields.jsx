import {ROUNDS, STRUCTURES} from '@tablemoot/rules/events';
import {suggestedRounds} from '@tablemoot/rules/rounds';
import {countOf} from '@tablemoot/rules/text';
import ChoiceField, {optionsOf} from '../../components/ChoiceField';
import StepperField from '../../components/StepperField';
import TextField from '../../components/TextField';
import Disclosure from './Disclosure';

const RULES_PROMPTS = {
  board: 'House rules, expansions, variants',
  mtg: 'Proxies, power level, mulligans',
  pokemon: 'Best of one or three, legal sets, deck lists',
  yugioh: 'Which ban list, time limit, proxies',
  warhammer40k: 'Mission pack, terrain, painting',
};

export default function StructureFields({form}) {
  const {gameSystem, structure, playerLimit} = form.values;
  const [rounds, rules] = [form.field('rounds'), form.field('rulesText')];
  const suggested = suggestedRounds(form.values);

  return (
    <Disclosure
      title="Structure and rules"
      summary={[
        STRUCTURES[structure].label,
        suggested && countOf(rounds.value ?? suggested, 'round'),
        rules.value.trim() ? 'Your own rules' : 'No special rules',
      ]}
      hasError={rounds.error ?? rules.error}>
      <ChoiceField
        label="Structure"
        options={optionsOf(STRUCTURES)}
        value={structure}
        onChange={chosen => form.change({structure: chosen, rounds: null})}
      />
      {suggested !== null && (
        <StepperField
          label="Rounds"
          hint={`${countOf(suggested, 'round')} suggested for ${playerLimit} players.`}
          {...ROUNDS}
          {...rounds}
          value={rounds.value ?? suggested}
        />
      )}
      <TextField
        multiline
        label="Rules"
        placeholder={RULES_PROMPTS[gameSystem]}
        {...rules}
      />
    </Disclosure>
  );
}
