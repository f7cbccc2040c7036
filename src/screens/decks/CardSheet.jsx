import {flagCard} from '@tablemoot/rules/deckCheck';
import {Image, StyleSheet} from 'react-native';
import Card from '../../components/Card';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import CardFacts from './CardFacts';
import {copiesIn} from './copies';
import QuantityForm from './QuantityForm';

export default function CardSheet({
  deck,
  subject: card,
  board,
  visible,
  onClose,
}) {
  if (!card) return null;
  return (
    <Sheet title={card.name} visible={visible} onClose={onClose}>
      {/* The whole card with nothing over it, as Scryfall's terms ask. */}
      {card.imageUrl && (
        <Image
          aria-hidden
          source={{uri: card.imageUrl}}
          resizeMode="contain"
          style={styles.image}
        />
      )}
      <Card>
        <CardFacts
          card={card}
          flag={flagCard(card, deck.format, copiesIn(deck, card))}
        />
        {Boolean(card.oracleText) && <Text>{card.oracleText}</Text>}
      </Card>
      {deck.isMine && (
        <QuantityForm
          deck={deck}
          card={card}
          addsTo={board}
          onSaved={onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  image: {width: 183, height: 255, alignSelf: 'center'},
});
