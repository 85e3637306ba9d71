import type { ComponentType } from 'react';

export interface ViewfinderProps {
  /** Called for every camera frame that holds a QR code. */
  onScan(text: string): void;
}

export interface QrScanner {
  /** Resolves to false when camera access is denied. */
  requestPermission(): Promise<boolean>;
  /** The camera preview. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
