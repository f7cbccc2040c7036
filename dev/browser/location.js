import {createLocation} from '../../src/services/location';

export const location = createLocation(navigator.geolocation, {
  async wouldPrompt() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt';
  },
});
