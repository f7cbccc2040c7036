import {createRecordingPush} from '../recordingPush';

const SHOWN_FOR_MS = 4000;

const recorder = createRecordingPush();
// Browser tests read the calls from here.
window.recordedPush = recorder;

export const push = {
  ...recorder,
  show(notification) {
    const banner = Object.assign(document.createElement('div'), {
      className: 'push',
      ariaHidden: 'true',
      onclick() {
        banner.remove();
        recorder.tap(notification);
      },
    });
    // Drawn from an attribute, because a system banner is no part of the app's own text.
    banner.dataset.text = `${notification.title}\n${notification.body}`;
    document.body.append(banner);
    setTimeout(() => banner.remove(), SHOWN_FOR_MS);
    return recorder.show(notification);
  },
};
