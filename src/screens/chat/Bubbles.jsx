import {StyleSheet, View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import ClockIcon from 'react-native-heroicons/outline/ClockIcon';
import ExclamationTriangleIcon from 'react-native-heroicons/outline/ExclamationTriangleIcon';
import Avatar from '../../components/Avatar';
import Chip from '../../components/Chip';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import {useVenueTime} from '../../hooks/useVenueTime';
import {isSending} from '../../store/chat';
import {colors, radii, shadows, spacing} from '../../theme';

const AVATAR_SIZE = 32;
const TIGHT_CORNER = 5;

const LOOKS = {
  usual: {ground: colors.navy, text: colors.white, note: colors.quietOnNavy},
  failed: {ground: colors.errorTint, text: colors.ink, note: colors.error},
};

function MyBubble({body, note, spokenNote, icon: Icon, look = LOOKS.usual}) {
  return (
    <View style={[styles.bubble, styles.mine, {backgroundColor: look.ground}]}>
      <Text selectable color={look.text}>
        {body}
      </Text>
      <Row
        accessible
        role="img"
        aria-label={spokenNote ?? note}
        gap="xs"
        style={styles.footnote}>
        <Text variant="caption" color={look.note} style={styles.note}>
          {note}
        </Text>
        <Icon size={14} color={look.note} strokeWidth={2} />
      </Row>
    </View>
  );
}

export function MyMessage({message, time, startsRun}) {
  const clock = useVenueTime().clock(time);
  return (
    <View style={startsRun ? styles.apart : styles.close}>
      <MyBubble
        body={message.body}
        note={clock}
        spokenNote={`Sent at ${clock}`}
        icon={CheckIcon}
      />
    </View>
  );
}

export function UnsentMessage({entry, outbox}) {
  if (isSending(entry)) {
    return (
      <View style={styles.close}>
        <MyBubble body={entry.body} note="Sending" icon={ClockIcon} />
      </View>
    );
  }
  return (
    <View style={styles.close}>
      <MyBubble
        body={entry.body}
        note={entry.reason ? `Not sent. ${entry.reason}` : 'Not sent'}
        icon={ExclamationTriangleIcon}
        look={LOOKS.failed}
      />
      <Row style={[styles.footnote, styles.close]}>
        <Chip text="Delete" onPress={() => outbox.discard(entry)} />
        <Chip
          needsServer
          selected
          text="Retry"
          onPress={() => outbox.retry(entry)}
        />
      </Row>
    </View>
  );
}

export function TheirMessage({message, time, startsRun, onPress}) {
  const {sender, body} = message;
  const clock = useVenueTime().clock(time);
  return (
    <Row style={[styles.theirRow, startsRun ? styles.apart : styles.close]}>
      <View style={styles.avatar}>
        {startsRun && <Avatar person={sender} size={AVATAR_SIZE} />}
      </View>
      <Touchable
        label={`${sender.displayName}: ${body}, ${clock}`}
        accessibilityHint="Opens their profile or a report"
        onPress={onPress}
        onLongPress={onPress}
        style={[styles.bubble, styles.theirs]}>
        {startsRun && (
          <Text variant="caption" tone="quiet" numberOfLines={1}>
            {sender.displayName}
          </Text>
        )}
        <Text>{body}</Text>
        <Text variant="caption" tone="quiet" align="right" style={styles.note}>
          {clock}
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  apart: {paddingTop: 12},
  close: {paddingTop: spacing.xs},
  bubble: {
    maxWidth: '80%',
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  mine: {alignSelf: 'flex-end', borderBottomRightRadius: TIGHT_CORNER},
  theirRow: {alignItems: 'flex-start'},
  theirs: {
    borderTopLeftRadius: TIGHT_CORNER,
    backgroundColor: colors.white,
    boxShadow: shadows.card,
  },
  avatar: {width: AVATAR_SIZE},
  footnote: {justifyContent: 'flex-end'},
  note: {flexShrink: 1, fontWeight: '400'},
});
