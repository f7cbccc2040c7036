import Chip from './Chip';
import Field from './Field';
import Row from './Row';

/** Turns a table such as DIFFICULTIES into options. */
export const optionsOf = table =>
  Object.entries(table).map(([value, {label}]) => ({value, label}));

/** One choice among `options`, each `{value, label, icon?}`. */
export default function ChoiceField({options, value, onChange, ...field}) {
  return (
    <Field {...field}>
      <Row wrap role="radiogroup" aria-label={field.label}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            role="radio"
            text={option.label}
            icon={option.icon}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}
