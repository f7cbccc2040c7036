import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {Keyboard, StyleSheet} from 'react-native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Text from '../../components/Text';
import {useConfirm} from '../../context/ConfirmContext';
import {DISCARD_QUESTION} from '../../hooks/useDiscardGuard';
import {colors, spacing} from '../../theme';
import AudienceFields from './AudienceFields';
import EssentialFields from './EssentialFields';
import GameFields from './GameFields';
import SaveProblem from './SaveProblem';
import SeatFields from './SeatFields';
import {useEditorForm} from './useEditorForm';
import WhenFields from './WhenFields';

const SECTIONS = [
  {Fields: EssentialFields, names: ['title', 'location']},
  {
    heading: 'When',
    Fields: WhenFields,
    names: ['date', 'startTime', 'endTime', 'timezone'],
  },
  {
    heading: 'Game',
    Fields: GameFields,
    names: ['games', 'tables', 'format', 'points', 'rounds', 'rulesText'],
  },
  {
    heading: 'Players',
    Fields: SeatFields,
    names: ['playerLimit', 'maxGuests', 'hostPlays'],
  },
  {heading: 'Invitation', Fields: AudienceFields, names: ['groupId', 'notes']},
];

const DISCARD_DRAFT = {...DISCARD_QUESTION, title: 'Discard this draft?'};

export default function EventForm({title, onRestart, ...source}) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const scroller = useRef(null);
  const content = useRef(null);
  const sections = useRef([]);
  const form = useEditorForm({...source, onFieldErrors: scrollToFirst});

  function scrollToFirst(errors) {
    const index = SECTIONS.findIndex(({names}) =>
      names.some(name => errors[name]),
    );
    sections.current[index]?.measureLayout(content.current, (_x, y) =>
      scroller.current?.scrollTo({y}),
    );
  }

  async function discardThen(leave) {
    const isSure =
      !form.isEdited ||
      (await confirm(source.event ? DISCARD_QUESTION : DISCARD_DRAFT));
    if (!isSure) return;
    form.discard();
    leave();
  }

  function save() {
    Keyboard.dismiss();
    form.submit();
  }

  const footer = (
    <>
      {form.problem && <SaveProblem form={form} />}
      <Row>
        <Button
          fill
          variant="secondary"
          title="Cancel"
          disabled={form.isSaving}
          onPress={() => discardThen(navigation.goBack)}
        />
        <Button
          fill
          needsServer
          title="Save"
          busy={form.isSaving}
          onPress={save}
        />
      </Row>
    </>
  );

  return (
    <Screen surface="navy" title={title} footer={footer}>
      <ScrollBody ref={scroller}>
        <Column ref={content} gap="lg" collapsable={false}>
          {form.wasRestored && (
            <Banner text="Here is your unsaved draft.">
              <Button
                variant="quiet"
                title="Start over"
                onPress={() => discardThen(onRestart)}
              />
            </Banner>
          )}
          {SECTIONS.map(({heading, Fields, names}, index) => (
            <Column
              key={names[0]}
              ref={section => void (sections.current[index] = section)}
              gap="md"
              style={heading && styles.section}
              collapsable={false}>
              {heading && (
                <Text role="heading" variant="heading">
                  {heading}
                </Text>
              )}
              <Fields form={form} event={source.event} />
            </Column>
          ))}
        </Column>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: {
    paddingTop: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.glass,
  },
});
