import {barcodeSchema, readBarcode} from '@tablemoot/rules/collection';
import {useRef} from 'react';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import TextField from '../../components/TextField';
import {useServices} from '../../context/ServicesContext';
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
  const form = useServerForm({
    schema: barcodeSchema,
    initialValues: {barcode: ''},
    send: ({barcode}) => lookUpBarcode(readBarcode(barcode)),
    onSuccess: match => onLookedUp(match),
  });

  async function onScan(scanned) {
    const barcode = readBarcode(scanned);
    if (!barcode || barcode === lastScanned.current || form.isSaving) return;
    lastScanned.current = barcode;
    haptics.success();
    await form.setFieldValue('barcode', scanned);
    form.submit();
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
            busy={form.isSaving}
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
