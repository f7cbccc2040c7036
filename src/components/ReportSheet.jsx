import {complaintSchema, REPORT_REASONS} from '@tablemoot/rules/moderation';
import {useServerForm} from '../hooks/useServerForm';
import {useUnsent} from '../hooks/useUnsent';
import {sendReport} from '../services/players';
import Button from './Button';
import ChoiceField, {optionsOf} from './ChoiceField';
import Sheet from './Sheet';
import TextField from './TextField';
import {showToast} from './Toast';

function ReportForm({subject, unsent, onSent}) {
  const form = useServerForm({
    schema: complaintSchema,
    initialValues: {reason: null, details: ''},
    unsent,
    send: complaint => sendReport({...complaint, ...subject}),
    onSuccess() {
      onSent();
      showToast('Report sent. Thank you.');
    },
  });
  return (
    <>
      <ChoiceField
        label="What is wrong?"
        options={optionsOf(REPORT_REASONS)}
        {...form.field('reason')}
      />
      <TextField
        multiline
        label="Details"
        hint="Optional. Only the Tablemoot team sees a report."
        {...form.field('details')}
      />
      <Button
        needsServer
        title="Send report"
        busy={form.isSaving}
        onPress={form.submit}
      />
    </>
  );
}

/**
 * `subject` is `{type, id}`, for a player, event or message. An event that was
 * opened by its link also needs that link's `invite`.
 */
export default function ReportSheet({visible, onClose, subject}) {
  const unsent = useUnsent(subject?.id);
  return (
    <Sheet
      title={subject ? `Report this ${subject.type}` : 'Report'}
      visible={visible}
      onClose={onClose}>
      <ReportForm {...{subject, unsent}} onSent={onClose} />
    </Sheet>
  );
}
