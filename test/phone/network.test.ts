import { addAbortReason } from '@tuckloft/app/src/phone/network/abort-reason';
import { createPhoneNetworkMonitor } from '@tuckloft/app/src/phone/network/network-monitor';
import * as Network from 'expo-network';
import { AppState } from 'react-native';

jest.mock('expo-network', () => ({
  NetworkStateType: { NONE: 'NONE', WIFI: 'WIFI', CELLULAR: 'CELLULAR' },
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}));

const { WIFI, CELLULAR } = Network.NetworkStateType;

describe('the network monitor', () => {
  async function startMonitor(state: Network.NetworkState) {
    jest.mocked(Network.getNetworkStateAsync).mockResolvedValue(state);
    const addAppStateListener = jest.spyOn(AppState, 'addEventListener');
    const monitor = await createPhoneNetworkMonitor();
    return {
      monitor,
      emitNetworkState: jest.mocked(Network.addNetworkStateListener).mock.lastCall?.[0],
      emitAppState: addAppStateListener.mock.lastCall?.[1],
    };
  }

  it('counts Wi-Fi without internet access as connected', async () => {
    const { monitor } = await startMonitor({
      type: WIFI,
      isConnected: true,
      isInternetReachable: false,
    });

    expect(monitor.getState()).toEqual({ isConnected: true, isCellular: false });
  });

  it('reports a change once, however often the system repeats it', async () => {
    const { monitor, emitNetworkState } = await startMonitor({ type: WIFI, isConnected: true });
    const listener = jest.fn();
    monitor.subscribe(listener);

    for (const type of [WIFI, CELLULAR, CELLULAR]) emitNetworkState?.({ type, isConnected: true });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('reads the state again when the app returns to the foreground', async () => {
    const { monitor, emitAppState } = await startMonitor({ type: WIFI, isConnected: true });
    jest
      .mocked(Network.getNetworkStateAsync)
      .mockResolvedValue({ type: CELLULAR, isConnected: true });
    const nextState = new Promise((resolve) => monitor.subscribe(resolve));

    emitAppState?.('active');

    expect(await nextState).toEqual({ isConnected: true, isCellular: true });
  });
});

describe("React Native's abort signal with the polyfill", () => {
  const { AbortController, AbortSignal } = jest.requireActual<typeof globalThis>(
    'abort-controller/dist/abort-controller',
  );
  addAbortReason(AbortController.prototype, AbortSignal.prototype);

  it('throws nothing before an abort', () => {
    expect(() => new AbortController().signal.throwIfAborted()).not.toThrow();
  });

  it('throws the reason of the first abort', () => {
    const controller = new AbortController();

    controller.abort(new Error('first'));
    controller.abort(new Error('second'));

    expect(() => controller.signal.throwIfAborted()).toThrow('first');
  });

  it('gives listeners an AbortError by default', () => {
    const controller = new AbortController();
    let reason: unknown;
    controller.signal.addEventListener('abort', () => {
      reason = controller.signal.reason;
    });

    controller.abort();

    expect(reason).toHaveProperty('name', 'AbortError');
  });
});
