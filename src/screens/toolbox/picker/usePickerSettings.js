import {useDispatch, useSelector} from 'react-redux';
import {
  selectPickerSettings,
  settingsChanged,
} from '../../../store/toolbox/pickerSettings';

/** The saved settings, and `control(name)` to bind one to a control. */
export function usePickerSettings(onAnyChange) {
  const settings = useSelector(selectPickerSettings);
  const dispatch = useDispatch();
  const control = name => ({
    value: settings[name],
    onChange(value) {
      if (value === settings[name]) return;
      dispatch(settingsChanged({[name]: value}));
      onAnyChange?.();
    },
  });
  return {...settings, control};
}
