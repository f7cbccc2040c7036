import {launchImageLibrary} from 'react-native-image-picker';

// The server keeps 512 pixels, so a larger upload would only be slower.
const LONGEST_SIDE = 1280;

export const photoPicker = {
  /** The chosen file as an ArrayBuffer, or null when cancelled. */
  async pick() {
    const {didCancel, assets} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      quality: 0.9,
      // Turns HEIC, which the server cannot read, into JPEG.
      assetRepresentationMode: 'compatible',
      includeBase64: true,
    });
    if (didCancel) return null;
    const base64 = assets?.[0]?.base64;
    if (!base64)
      throw new Error('That photo could not be opened. Choose another.');
    return Uint8Array.from(global.atob(base64), byte => byte.charCodeAt(0))
      .buffer;
  },
};
