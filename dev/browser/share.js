import {showToast} from '../../src/components/Toast';

/** A browser may have no share sheet, so text is copied and a file downloaded. */
export const share = {
  async text({message}) {
    await navigator.clipboard.writeText(message);
    showToast('Copied. A phone opens its share sheet here.');
  },
  async file({name, type, content}) {
    const href = URL.createObjectURL(new Blob([content], {type}));
    Object.assign(document.createElement('a'), {href, download: name}).click();
    URL.revokeObjectURL(href);
  },
};
