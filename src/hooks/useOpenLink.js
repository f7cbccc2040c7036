import {showToast} from '../components/Toast';
import {useServices} from '../context/ServicesContext';

/** `open(url, failure)` hands a link to another app, and shows `failure` if none takes it. */
export function useOpenLink() {
  const {links} = useServices();
  return (url, failure) =>
    links.open(url).catch(() => showToast(failure, {tone: 'error'}));
}
