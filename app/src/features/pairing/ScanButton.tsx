import { useMutation } from '@tanstack/react-query';
import type { PairingLink } from '@tuckloft/core/rules/pairing-link';
import { formatError } from '../../format/format-error';
import { Button } from '../../kit/Button';
import { Notice } from '../../kit/Notice';
import type { QrScanner } from './qr-scanner';
import { ScannerSheet } from './ScannerSheet';

interface ScanButtonProps {
  scanner: QrScanner;
  /** If it rejects, the error is shown under the button. */
  onScan(link: PairingLink): Promise<void>;
}

export function ScanButton({ scanner, onScan }: ScanButtonProps) {
  const cameraAccess = useMutation({ mutationFn: scanner.requestPermission });
  const pairing = useMutation({ mutationFn: onScan, onMutate: cameraAccess.reset });
  const error = cameraAccess.error ?? pairing.error;

  return (
    <>
      <Button
        variant="quiet"
        icon="scan"
        label="Scan QR code"
        isLoading={pairing.isPending}
        onPress={() => {
          pairing.reset();
          cameraAccess.mutate();
        }}
      />
      {cameraAccess.data === true && (
        <ScannerSheet scanner={scanner} onScan={pairing.mutate} onClose={cameraAccess.reset} />
      )}
      {cameraAccess.data === false && (
        <Notice icon="camera" message="Camera access is off. Type the code instead." />
      )}
      {error && <Notice tone="danger" message={formatError(error)} />}
    </>
  );
}
