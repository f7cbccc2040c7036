import Share from 'react-native-share';

// `btoa` takes one byte a character, so the text becomes UTF-8 first.
const toBase64 = text =>
  btoa(
    encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );

/** Opens the phone's share sheet. Closing it unused is not a failure. */
export const share = {
  text: ({title, message}) =>
    Share.open({title, subject: title, message, failOnCancel: false}),
  // The plural options keep the file's name as given on both platforms.
  file: ({name, type, content}) =>
    Share.open({
      urls: [`data:${type};base64,${toBase64(content)}`],
      filenames: [name],
      type,
      useInternalStorage: true,
      // Android's calendars open such a file, but do not offer to receive one.
      showAppsToView: true,
      failOnCancel: false,
    }),
};
