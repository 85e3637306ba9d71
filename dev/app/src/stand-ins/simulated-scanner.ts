import type { QrScanner, ViewfinderProps } from '@tuckloft/app/src/features/pairing/qr-scanner';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import type { DevSwitches } from '../dev-switches';

/** A camera without a picture, which reads `visibleQrText`. */
export function createSimulatedScanner(switches: DevSwitches): QrScanner {
  function Viewfinder({ onScan }: ViewfinderProps) {
    const text = useStore(switches, (state) => state.visibleQrText);
    const handleScan = useEffectEvent(onScan);
    useEffect(() => {
      if (text) handleScan(text);
    }, [text]);
    return null;
  }

  return { requestPermission: async () => switches.getState().isCameraAllowed, Viewfinder };
}
