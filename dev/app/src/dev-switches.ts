import type { AppNotification } from '@tuckloft/app/src/features/notifications/notifier';
import type { NetworkKind } from '@tuckloft/dev/stand-ins/switchable-network';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** The simulated state of the phone. The stand-ins follow it; the dev panel and tests change it. */
export interface DevSwitchState {
  network: NetworkKind;
  isRelayForced: boolean;
  isCameraAllowed: boolean;
  /** The text of the QR code in front of the camera. */
  visibleQrText: string | null;
  areNotificationsAllowed: boolean;
  /** Notifications shown so far, oldest first. */
  notifications: AppNotification[];
  purchaseOutcome: 'paid' | 'cancelled' | 'pending';
}

export type DevSwitches = StoreApi<DevSwitchState>;

export function createDevSwitches(): DevSwitches {
  return createStore<DevSwitchState>(() => ({
    network: 'wifi',
    isRelayForced: false,
    isCameraAllowed: true,
    visibleQrText: null,
    areNotificationsAllowed: true,
    notifications: [],
    purchaseOutcome: 'paid',
  }));
}
