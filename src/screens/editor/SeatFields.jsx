import {GUESTS, PLAYER_LIMIT} from '@tablemoot/rules/events';
import {countOf} from '@tablemoot/rules/text';
import {lowestTierAllowing, TIERS} from '@tablemoot/rules/tiers';
import {DifficultyField} from '../../components/EventChoices';
import Field from '../../components/Field';
import StepperField from '../../components/StepperField';
import SwitchRow from '../../components/SwitchRow';
import {useAccount} from '../../hooks/useAccount';
import Disclosure from './Disclosure';

function limitHint({playerLimit, hostPlays}, tier, event) {
  const allowed = TIERS[tier].playerLimit;
  const needed = lowestTierAllowing('playerLimit', playerLimit);
  if (needed && playerLimit > Math.max(allowed, event?.playerLimit ?? 0))
    return `More than ${allowed} needs the ${TIERS[needed].label} plan.`;
  if (event?.waitlistCount > 0)
    return `${event.goingCount} going and ${event.waitlistCount} waiting. New seats go to the waitlist first.`;
  return `${hostPlays ? 'Counting' : 'Not counting'} you. Once it is full, players join a waitlist.`;
}

export default function SeatFields({form, event}) {
  const {tier} = useAccount();
  const [guests, hostPlays] = [
    form.field('maxGuests'),
    form.field('hostPlays'),
  ];

  return (
    <>
      <StepperField
        label="Player limit"
        hint={limitHint(form.values, tier, event)}
        {...PLAYER_LIMIT}
        {...form.field('playerLimit')}
      />
      <DifficultyField {...form.field('difficulty')} />
      <Disclosure
        title="Guests and your seat"
        summary={[
          guests.value > 0
            ? `Up to ${countOf(guests.value, 'guest')} each`
            : 'No guests',
          hostPlays.value ? "You're playing" : "You're not playing",
        ]}
        hasError={guests.error ?? hostPlays.error}>
        <StepperField
          label="Guests per player"
          hint="Each guest takes a seat."
          {...GUESTS}
          {...guests}
        />
        <Field error={hostPlays.error}>
          <SwitchRow
            title="I'm not playing"
            subtitle="Leaves your seat for someone else."
            value={!hostPlays.value}
            onChange={sitsOut => hostPlays.onChange(!sitsOut)}
          />
        </Field>
      </Disclosure>
    </>
  );
}
