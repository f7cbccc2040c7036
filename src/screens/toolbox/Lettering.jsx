import Text from '../../components/Text';

// Rough widths of a bold character, as a share of the font size.
const widthOf = character => (character.codePointAt(0) < 0x2000 ? 0.58 : 1.2);
const emsOf = text =>
  Array.from(text).reduce((sum, each) => sum + widthOf(each), 0);

/** The size, within `min` and `max`, at which `text` fits one line of `width`. */
export function sizeToFit(text, width, {min, max}) {
  return Math.max(min, Math.min(max, width / emsOf(text)));
}

/** Heavy text that is sized to the shape it sits on, not to the reader's setting. */
export default function Lettering({size, style, ...props}) {
  return (
    <Text
      allowFontScaling={false}
      style={[
        {fontSize: size, lineHeight: size * 1.2, fontWeight: '800'},
        style,
      ]}
      {...props}
    />
  );
}

/** A name fitted to `width`. It takes a second line only if that splits no word. */
export function FittedName({name, width, min, max, ...props}) {
  const size = sizeToFit(name, width, {min, max});
  const canWrap = size === min && emsOf(name.split(' ')[0]) * size <= width;
  return (
    <Lettering size={size} numberOfLines={canWrap ? 2 : 1} {...props}>
      {name}
    </Lettering>
  );
}
