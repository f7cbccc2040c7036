import {locationSchema} from '@tablemoot/rules/events';
import {useFormik} from 'formik';
import {useEffect, useState} from 'react';
import {Keyboard} from 'react-native';
import {completeAddress} from './completeAddress';
import ConfirmPlace from './ConfirmPlace';
import FindPlace from './FindPlace';

const TOWN_VIEW_KM = 3;
const STREET_VIEW_KM = 0.5;
const NOWHERE = {kind: 'home', label: '', address: '', lat: null, lon: null};

const viewOf = ({lat, lon}, radiusKm) =>
  lat === null ? null : {center: {lat, lon}, radiusKm};

/** First finds roughly where a place is, then has its pin confirmed. */
export default function PlaceSteps({place, onProgress, onConfirm}) {
  const form = useFormik({
    initialValues: place ?? NOWHERE,
    validationSchema: locationSchema,
    onSubmit: async values =>
      onConfirm(locationSchema.cast(values, {stripUnknown: true})),
  });
  const {values} = form;
  const [view, setView] = useState(() => viewOf(values, STREET_VIEW_KM));
  useEffect(() => onProgress(values), [onProgress, values]);

  function dropPin({lat, lon}, radiusKm, address = values.address) {
    Keyboard.dismiss();
    form.setValues({...values, address, lat, lon});
    setView(viewOf({lat, lon}, radiusKm));
  }

  function searchAgain() {
    form.resetForm({values: NOWHERE});
    setView(null);
  }

  return view ? (
    <ConfirmPlace form={form} view={view} onSearchAgain={searchAgain} />
  ) : (
    <FindPlace
      address={values.address}
      onType={address => form.setFieldValue('address', address)}
      onTown={town =>
        dropPin(town, TOWN_VIEW_KM, completeAddress(values.address, town.name))
      }
      onLocated={point => dropPin(point, STREET_VIEW_KM)}
      onRecent={onConfirm}
    />
  );
}
