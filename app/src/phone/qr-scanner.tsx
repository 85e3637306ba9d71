import { Camera, CameraView } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { QrScanner, ViewfinderProps } from '../features/pairing/qr-scanner';

function Viewfinder({ onScan }: ViewfinderProps) {
  return (
    <CameraView
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const phoneQrScanner: QrScanner = {
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder,
};
