import {useAnnouncement} from '../hooks/useAnnouncement';
import Column from './Column';
import Text from './Text';

/** A label above a control, and its error or hint below. */
export default function Field({label, hint, error, fill, children}) {
  useAnnouncement(error);
  return (
    <Column gap="sm" fill={fill}>
      {Boolean(label) && <Text variant="label">{label}</Text>}
      {children}
      {Boolean(error || hint) && (
        <Text
          variant="small"
          tone={error ? 'error' : 'quiet'}
          role={error ? 'alert' : undefined}
          aria-live="polite">
          {error || hint}
        </Text>
      )}
    </Column>
  );
}
