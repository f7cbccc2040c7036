const PERMISSION_DENIED = 1;
const OPTIONS = {timeout: 15_000, maximumAge: 60_000};

const MESSAGES = {
  denied: 'Tablemoot is not allowed to use your location.',
  unavailable: 'Your location could not be found.',
};

const failure = code => Object.assign(new Error(MESSAGES[code]), {code});

/**
 * The location service, over anything shaped like the W3C Geolocation API.
 * `locate()` gives `{lat, lon}`, or throws with the `code` denied or unavailable.
 * It asks for permission if need be, unless called with `{quietly: true}`.
 */
export const createLocation = (geolocation, {wouldPrompt}) => ({
  async locate({quietly = false} = {}) {
    if (quietly && (await wouldPrompt())) throw failure('denied');
    return new Promise((resolve, reject) =>
      geolocation.getCurrentPosition(
        ({coords}) => resolve({lat: coords.latitude, lon: coords.longitude}),
        ({code}) =>
          reject(
            failure(code === PERMISSION_DENIED ? 'denied' : 'unavailable'),
          ),
        OPTIONS,
      ),
    );
  },
});
