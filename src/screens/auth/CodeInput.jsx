import {CODE_LENGTH} from '@tablemoot/rules/accounts';
import {StyleSheet, View} from 'react-native';
import Field from '../../components/Field';
import Input from '../../components/Input';
import Row from '../../components/Row';
import Text from '../../components/Text';
import {useFieldBox} from '../../components/TextField';
import {colors} from '../../theme';

const digitsOf = typed =>
  typed.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);

/** Six boxes drawn under one real input, so that paste and autofill work. */
export default function CodeInput({value, onChange, error}) {
  const box = useFieldBox({error});
  return (
    <Field error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({length: CODE_LENGTH}, (_, index) => (
            <View
              key={index}
              style={[
                box,
                styles.digit,
                index === value.length && styles.next,
              ]}>
              <Text variant="title">{value[index]}</Text>
            </View>
          ))}
        </Row>
        <Input
          label="Sign-in code"
          value={value}
          onChange={typed => onChange(digitsOf(typed))}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: {
    flex: 1,
    height: 60,
    paddingHorizontal: 0,
    paddingVertical: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
  next: {borderColor: colors.amber},
  // iOS ignores touches on a view that is fully transparent.
  input: {opacity: 0.02, color: colors.clear},
});
