import {StyleSheet, View} from 'react-native';
import ArrowPathIcon from 'react-native-heroicons/outline/ArrowPathIcon';
import ShareIcon from 'react-native-heroicons/outline/ShareIcon';
import QRCode from 'react-qr-code';
import {useConfirm} from '../context/ConfirmContext';
import {useServices} from '../context/ServicesContext';
import {colors, spacing} from '../theme';
import Button from './Button';
import Card from './Card';
import Column from './Column';
import Row from './Row';
import Sheet from './Sheet';
import Text from './Text';
import {showToast} from './Toast';

const showFailure = () =>
  showToast("That didn't work. Try again.", {tone: 'error'});

/**
 * Offers a link as a QR code, bare, and below `text` as a message ready to paste.
 * `note` says who can open it. `onRegenerate` is called once the user has confirmed.
 */
export default function ShareSheet({
  visible,
  onClose,
  title,
  url,
  text,
  note,
  onRegenerate,
}) {
  const {share, clipboard} = useServices();
  const confirm = useConfirm();
  const message = text.includes(url) ? text : `${text}\n${url}`;
  const copy = (content, done) =>
    clipboard.copy(content).then(() => showToast(done), showFailure);

  async function regenerate() {
    const isSure = await confirm({
      title: 'Make a new link?',
      message:
        'The old link and its QR code stop working. Everyone who has already joined stays.',
      confirmLabel: 'Make new link',
    });
    if (isSure) onRegenerate();
  }

  return (
    <Sheet {...{visible, onClose, title}}>
      <Card style={styles.code}>
        <View accessible role="img" aria-label="QR code of the link">
          <QRCode value={url} size={168} fgColor={colors.ink} />
        </View>
        <Text
          selectable
          variant="caption"
          tone="quiet"
          align="center"
          style={styles.url}>
          {url}
        </Text>
      </Card>
      {Boolean(note) && (
        <Text variant="small" tone="quiet" align="center">
          {note}
        </Text>
      )}
      <Column gap="sm">
        <Button
          title="Send"
          icon={ShareIcon}
          onPress={() => share.text({title, message}).catch(showFailure)}
        />
        <Row>
          <Button
            fill
            variant="secondary"
            title="Copy link"
            onPress={() => copy(url, 'Link copied')}
          />
          <Button
            fill
            variant="secondary"
            title="Copy text"
            onPress={() => copy(message, 'Text copied')}
          />
        </Row>
        {onRegenerate && (
          <Button
            needsServer
            variant="quiet"
            icon={ArrowPathIcon}
            title="New link"
            onPress={regenerate}
          />
        )}
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {alignItems: 'center', paddingTop: spacing.lg},
  url: {maxWidth: '100%'},
});
