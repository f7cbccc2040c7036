import {createSlice} from '@reduxjs/toolkit';
import {DEFAULT_RADIUS_KM, SEARCH_RADII_KM} from '@tablemoot/rules/eventSearch';
import {DIFFICULTIES} from '@tablemoot/rules/events';
import {latitude, localDate, longitude} from '@tablemoot/rules/fields';
import {GAME_SYSTEMS} from '@tablemoot/rules/gameSystems';
import {distanceKm} from '@tablemoot/rules/geo';
import {boolean, number, object, string} from 'yup';
import {DATE_PRESETS} from '../utils/datePresets';
import {accountForgotten} from './account';

const WORTH_A_NEW_SEARCH_KM = 1;

// `when` is one of DATE_PRESETS, or a day such as 2027-03-10.
export const NO_FILTERS = {
  gameSystem: null,
  when: null,
  difficulty: null,
  freeSeats: false,
};

const initialState = {
  // A town `{label, lat, lon}`, the phone `{isDevice, lat, lon}`, or null for the home city.
  place: null,
  isLocationDenied: false,
  showsMap: false,
  radiusKm: DEFAULT_RADIUS_KM,
  filters: NO_FILTERS,
};

// To about a kilometre: the server has no need of someone's doorstep.
const devicePlace = ({lat, lon}) => ({
  isDevice: true,
  lat: Number(lat.toFixed(2)),
  lon: Number(lon.toFixed(2)),
});

const slice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    placeChosen(state, {payload: place}) {
      state.place = place;
    },
    located(state, {payload: position}) {
      state.isLocationDenied = false;
      // A wandering fix must not turn the cached search into a new one.
      const hasStayed =
        state.place?.isDevice &&
        distanceKm(state.place, position) < WORTH_A_NEW_SEARCH_KM;
      if (!hasStayed) state.place = devicePlace(position);
    },
    locationDenied(state) {
      state.isLocationDenied = true;
      if (state.place?.isDevice) state.place = null;
    },
    locationAllowed(state) {
      state.isLocationDenied = false;
    },
    viewSwitched(state) {
      state.showsMap = !state.showsMap;
    },
    radiusChosen(state, {payload: radiusKm}) {
      state.radiusKm = radiusKm;
    },
    filtersChanged(state, {payload: changes}) {
      Object.assign(state.filters, changes);
    },
  },
  extraReducers: builder =>
    builder.addCase(accountForgotten, () => initialState),
});

export const {
  placeChosen,
  located,
  locationDenied,
  locationAllowed,
  viewSwitched,
  radiusChosen,
  filtersChanged,
} = slice.actions;
export const selectDiscover = state => state.discover;

const keyOf = table => string().oneOf(Object.keys(table)).nullable().defined();

const schema = object({
  place: object({
    label: string(),
    isDevice: boolean(),
    lat: latitude(),
    lon: longitude(),
  })
    .nullable()
    .defined(),
  isLocationDenied: boolean().required(),
  showsMap: boolean().required(),
  radiusKm: number().oneOf(SEARCH_RADII_KM).required(),
  filters: object({
    gameSystem: keyOf(GAME_SYSTEMS),
    when: string()
      .nullable()
      .test(when =>
        [keyOf(DATE_PRESETS), localDate('Day')].some(form =>
          form.isValidSync(when),
        ),
      ),
    difficulty: keyOf(DIFFICULTIES),
    freeSeats: boolean().required(),
  }).required(),
});

export default [{slice, version: 1, schema}];
