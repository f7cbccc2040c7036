import WallClockSheet from '../../src/components/WallClockSheet';
import {colors, radii, spacing} from '../../src/theme';

const style = {
  padding: spacing.md,
  border: `1px solid ${colors.outline}`,
  borderRadius: radii.lg,
  background: colors.white,
  color: colors.ink,
  font: '600 24px system-ui, Roboto, sans-serif',
};

function BrowserPicker({mode, value, min, onChange}) {
  return (
    <input
      type={mode}
      aria-label={`Choose a ${mode}`}
      defaultValue={value}
      min={min}
      max={mode === 'date' ? '2999-12-31' : undefined}
      onChange={({target}) =>
        onChange(target.validity.valid ? target.value : '')
      }
      style={style}
    />
  );
}

export default function DateTimePicker(props) {
  return <WallClockSheet picker={BrowserPicker} {...props} />;
}
