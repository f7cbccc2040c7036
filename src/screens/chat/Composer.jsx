import {messageBody} from '@tablemoot/rules/chat';
import {StyleSheet, View} from 'react-native';
import PaperAirplaneIcon from 'react-native-heroicons/solid/PaperAirplaneIcon';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import Field from '../../components/Field';
import Input from '../../components/Input';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useSession} from '../../context/SessionContext';
import {draftChanged, selectDraft} from '../../store/chat';
import {colors, radii, spacing, type} from '../../theme';

const PILL_HEIGHT = 48;
const PADDING = (PILL_HEIGHT - type.body.lineHeight) / 2;
const MOST_LINES = 5;

function check(draft) {
  if (!draft.trim()) return {};
  try {
    return {body: messageBody.validateSync(draft)};
  } catch (error) {
    return {problem: error.message};
  }
}

export default function Composer({roomId, onSend}) {
  const chat = {userId: useSession().userId, roomId};
  const dispatch = useDispatch();
  const draft = useSelector(state => selectDraft(state, chat));
  const setDraft = body => dispatch(draftChanged({...chat, body}));
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.sm);
  const {body, problem} = check(draft);

  function send() {
    onSend(body);
    setDraft('');
  }

  return (
    <View style={[styles.bar, {paddingBottom}]}>
      <Field error={problem}>
        <Row style={styles.row}>
          <View style={styles.pill}>
            {/* An unseen copy of the text makes the pill grow with it. */}
            <Text
              aria-hidden
              numberOfLines={MOST_LINES}
              style={styles.unseenCopy}>
              {`${draft} `}
            </Text>
            <Input
              multiline
              label="Message"
              placeholder="Message"
              value={draft}
              onChange={setDraft}
              style={[StyleSheet.absoluteFill, styles.input]}
            />
          </View>
          <Touchable
            needsServer
            label="Send"
            disabled={!body}
            onPress={send}
            style={styles.send}>
            <PaperAirplaneIcon size={20} color={colors.white} />
          </Touchable>
        </Row>
      </Field>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  row: {alignItems: 'flex-end'},
  pill: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: PILL_HEIGHT / 2,
    backgroundColor: colors.navyTint,
  },
  unseenCopy: {
    marginHorizontal: spacing.md,
    marginVertical: PADDING,
    opacity: 0,
  },
  input: {
    paddingHorizontal: spacing.md,
    paddingTop: PADDING,
    paddingBottom: PADDING,
    lineHeight: type.body.lineHeight,
    textAlignVertical: 'top',
  },
  send: {
    width: PILL_HEIGHT,
    height: PILL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.navy,
  },
});
