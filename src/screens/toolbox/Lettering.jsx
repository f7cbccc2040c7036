import Text from '../../components/Text';

// Rough widths of a bold character, as a share of the font size.
const widthOf = character => (character.codePointAt(0) < 0x2000 ? 0.58 : 1.1);

/** The size, within `min` and `max`, at which `text` fits one line of `width`. */
export function sizeToFit(text, width, {min, max}) {
  const ems = Array.from(text).reduce((sum, each) => sum + widthOf(each), 0);
  return Math.max(min, Math.min(max, width / ems));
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
