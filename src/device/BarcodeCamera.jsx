import {useEffect, useState, useSyncExternalStore} from 'react';
import {AppState, StyleSheet} from 'react-native';
import {
  Camera,
  getDefaultCameraDevice,
  useCameraPermission,
} from 'react-native-vision-camera';
import {useBarcodeScannerOutput} from 'react-native-vision-camera-barcode-scanner';

// The scanner is rebuilt whenever this list's identity changes.
const BOX_FORMATS = ['ean-13', 'upc-a', 'ean-8'];

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
const isInFront = () => AppState.currentState === 'active';

// Not the library's CodeScanner, which throws until a back camera is known.
function BackCamera({onScan, renderProblem, children}) {
  const [device, setDevice] = useState(null);
  const [hasFailed, setFailed] = useState(false);
  const isActive = useSyncExternalStore(watchAppState, isInFront);
  const scanner = useBarcodeScannerOutput({
    barcodeFormats: BOX_FORMATS,
    onBarcodeScanned([barcode]) {
      if (barcode?.rawValue) onScan(barcode.rawValue);
    },
    onError: () => setFailed(true),
  });

  useEffect(() => {
    getDefaultCameraDevice('back').then(
      found => (found ? setDevice(found) : setFailed(true)),
      () => setFailed(true),
    );
  }, []);

  if (hasFailed) return renderProblem('unavailable');
  if (!device) return null;
  return (
    <>
      <Camera
        device={device}
        outputs={[scanner]}
        isActive={isActive}
        onError={() => setFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </>
  );
}

/**
 * Fills its parent, under `children`, and calls `onScan(text)` for every frame
 * with a barcode. With no picture it shows `renderProblem('denied' or 'unavailable')`.
 */
export default function BarcodeCamera(props) {
  const {hasPermission, canRequestPermission, requestPermission} =
    useCameraPermission();
  // Android can still ask after one refusal, so the status alone does not show it.
  const [hasAnswered, setAnswered] = useState(false);
  const isAsking = canRequestPermission && !hasAnswered;

  useEffect(() => {
    const answered = () => setAnswered(true);
    if (isAsking) requestPermission().then(answered, answered);
  }, [isAsking, requestPermission]);

  if (hasPermission) return <BackCamera {...props} />;
  return isAsking ? null : props.renderProblem('denied');
}
