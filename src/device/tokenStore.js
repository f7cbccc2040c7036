import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.tablemoot.session';

export const tokenStore = {
  async read() {
    const entry = await getGenericPassword({service});
    return entry ? {userId: entry.username, token: entry.password} : null;
  },
  save: ({userId, token}) =>
    setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),
  clear: () => resetGenericPassword({service}),
};
