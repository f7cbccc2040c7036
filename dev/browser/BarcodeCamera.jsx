export default function BarcodeCamera() {
  return null;
}
