import Share from 'react-native-share';

// `btoa` takes one byte a character, so the text becomes UTF-8 first.
const toBase64 = text =>
  global.btoa(
    encodeURIComponent(text).replace(/%(..)/g, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    ),
  );

/** Opens the phone's share sheet. Closing it unused is not a failure. */
export const share = {
  text: ({title, message}) =>
    Share.open({title, subject: title, message, failOnCancel: false}),
  file: ({name, type, content}) =>
    Share.open({
      url: `data:${type};base64,${toBase64(content)}`,
      // Android reads the first and adds the extension itself. iOS reads the second.
      filename: name.replace(/\.\w+$/, ''),
      filenames: [name],
      type,
      useInternalStorage: true,
      // Android's calendars open such a file, but do not offer to receive one.
      showAppsToView: true,
      failOnCancel: false,
    }),
};
