import {barcodeSchema, readBarcode} from '@tablemoot/rules/collection';
import {useRef} from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import TextField from '../../components/TextField';
import {useServices} from '../../context/ServicesContext';
import {useServerAction} from '../../hooks/useServerAction';
import {useServerForm} from '../../hooks/useServerForm';
import {lookUpBarcode} from '../../services/collection';
import Viewfinder from './Viewfinder';

/**
 * Looks up a scanned or typed code, and gives `{barcode, game}`. The camera
 * passes over `lastAdded`, whose box is probably still in front of it.
 */
export default function ReadBarcode({lastAdded, onLookedUp}) {
  const {haptics} = useServices();
  const lastScanned = useRef(lastAdded);
  const onSuccess = match => onLookedUp(match);
  const scan = useServerAction(lookUpBarcode, {onSuccess});
  const form = useServerForm({
    schema: barcodeSchema,
    initialValues: {barcode: ''},
    send: ({barcode}) => lookUpBarcode(readBarcode(barcode)),
    onSuccess,
  });
  const isBusy = scan.isPending || form.isSaving;

  function onScan(scanned) {
    const barcode = readBarcode(scanned);
    if (!barcode || barcode === lastScanned.current || isBusy) return;
    lastScanned.current = barcode;
    haptics.success();
    // Left in the field, where "Look up" can try it again.
    form.setFieldValue('barcode', scanned);
    scan.run(barcode);
  }

  return (
    <Screen
      surface="navy"
      title="Scan a box"
      footer={
        <>
          <TextField
            label="Barcode number"
            placeholder="Or type the digits"
            inputMode="numeric"
            onSubmitEditing={form.submit}
            {...form.field('barcode')}
          />
          <Button
            needsServer
            title="Look up"
            busy={isBusy}
            onPress={form.submit}
          />
        </>
      }>
      <ScrollBody>
        <Viewfinder onScan={onScan} />
      </ScrollBody>
    </Screen>
  );
}
