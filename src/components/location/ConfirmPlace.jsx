import {PLACE_KINDS} from '@tablemoot/rules/events';
import {StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {fieldProps} from '../../hooks/useServerForm';
import {colors, radii} from '../../theme';
import Button from '../Button';
import ChoiceField, {optionsOf} from '../ChoiceField';
import Field from '../Field';
import Row from '../Row';
import TextField from '../TextField';
import {PLACE_KIND_ICONS, WHAT_A_PLACE_REVEALS} from './placeKinds';

const KINDS = optionsOf(PLACE_KINDS).map(option => ({
  ...option,
  icon: PLACE_KIND_ICONS[option.value],
}));

/** `view` is the `{center, radiusKm}` that the map opens on. */
export default function ConfirmPlace({form, view, onSearchAgain}) {
  const {MapView} = useServices();
  const {lat, lon, kind} = form.values;
  const field = name => fieldProps(form, name);

  return (
    <>
      <Field hint="Tap the map or drag the pin to the door.">
        <MapView
          {...view}
          label="Map with the pin"
          pin={{lat, lon}}
          onPinChange={pin => form.setValues(place => ({...place, ...pin}))}
          style={styles.map}
        />
      </Field>
      <TextField
        label="Address"
        placeholder="Street and town"
        autoCapitalize="words"
        autoCorrect={false}
        {...field('address')}
      />
      <ChoiceField
        label="This is"
        options={KINDS}
        hint={WHAT_A_PLACE_REVEALS[kind]}
        {...field('kind')}
      />
      <TextField
        label="Place name"
        placeholder={
          kind === 'home'
            ? "Optional, like Sam's place"
            : 'Optional, like the shop or café'
        }
        autoCapitalize="words"
        {...field('label')}
      />
      <Row>
        <Button
          fill
          variant="secondary"
          title="New search"
          onPress={onSearchAgain}
        />
        <Button fill title="Confirm place" onPress={form.submitForm} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 220,
    overflow: 'hidden',
    borderRadius: radii.lg,
    backgroundColor: colors.page,
  },
});
