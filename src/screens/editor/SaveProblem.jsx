import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Row from '../../components/Row';

const SPOKEN_NAMES = {
  location: 'place',
  startTime: 'time',
  endTime: 'time',
  extraDays: 'last day',
  timezone: 'time zone',
  gameSystem: 'game system',
  rulesText: 'rules',
  playerLimit: 'player limit',
  maxGuests: 'guests',
  hostPlays: 'your seat',
  groupId: 'group',
};

const listOf = names =>
  [...new Set(names.map(name => SPOKEN_NAMES[name] ?? name))].join(', ');

function describeMerge({changedElsewhere, edits}) {
  const names = Object.keys(changedElsewhere);
  const clashes = listOf(names.filter(name => name in edits));
  const what = names.length > 0 ? ` (${listOf(names)})` : '';
  const next = clashes
    ? `Save again to replace its ${clashes} with yours.`
    : 'Your changes are on the newer copy now. Save again to keep both.';
  return `Not saved: this event was changed elsewhere${what}. ${next}`;
}

export default function SaveProblem({form}) {
  const {problem} = form;
  const offer = {needsServer: true, disabled: form.isSaving};

  if (problem.code === 'merged')
    return <Banner tone="warning" text={describeMerge(problem)} />;
  if (problem.code === 'already_saved') {
    return (
      <>
        <Banner
          tone="warning"
          text="Your earlier try did create this event, before your latest changes."
        />
        <Row>
          <Button
            fill
            variant="secondary"
            title="Add another"
            onPress={form.createAnother}
            {...offer}
          />
          <Button
            fill
            variant="accent"
            title="Update it"
            onPress={form.updateEarlier}
            {...offer}
          />
        </Row>
      </>
    );
  }
  const reason =
    problem.code === 'offline' ? 'The connection dropped.' : problem.message;
  return problem.isRefusal ? (
    <Banner tone="error" text={reason} />
  ) : (
    <Banner tone="error" text={`${reason} Your draft is safe.`}>
      <Button variant="quiet" title="Retry" onPress={form.submit} {...offer} />
    </Banner>
  );
}
