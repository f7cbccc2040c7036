import {useState} from 'react';
import {StyleSheet} from 'react-native';
import MinusIcon from 'react-native-heroicons/outline/MinusIcon';
import PlusIcon from 'react-native-heroicons/outline/PlusIcon';
import {spacing} from '../theme';
import Field from './Field';
import IconButton from './IconButton';
import Input from './Input';
import Row from './Row';
import Text from './Text';
import {useFieldBox} from './TextField';

/** A whole number. A typed one is passed on as it is, for the form to judge. */
export default function StepperField({
  label,
  hint,
  error,
  value,
  onChange,
  min,
  max,
}) {
  const [isEmptied, setEmptied] = useState(false);
  const box = useFieldBox({error});
  const step = by => onChange(Math.max(min, Math.min(max, value + by)));

  function onType(typed) {
    const digits = typed.replace(/\D/g, '');
    setEmptied(digits === '');
    onChange(Number(digits));
  }

  return (
    <Field hint={hint} error={error}>
      <Row>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <IconButton
          icon={MinusIcon}
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => step(-1)}
        />
        <Input
          label={label}
          value={isEmptied && value === 0 ? '' : String(value)}
          onChange={onType}
          onBlur={() => setEmptied(false)}
          inputMode="numeric"
          maxLength={String(max).length + 1}
          selectTextOnFocus
          style={[box, styles.number]}
        />
        <IconButton
          icon={PlusIcon}
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => step(1)}
        />
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  label: {flex: 1},
  number: {
    width: 64,
    paddingHorizontal: spacing.xs,
    textAlign: 'center',
    fontWeight: '600',
  },
});
