import { act, render, screen } from '@testing-library/react-native';
import type { TerminalFrameHandle } from '@tuckloft/app/src/features/remote-apps/remote-apps-platform';
import { ToastContext, type Toasts } from '@tuckloft/app/src/kit/toast/use-toast';
import { PhoneTerminalFrame } from '@tuckloft/app/src/phone/remote-apps/PhoneTerminalFrame';
import { PhoneWebAppFrame } from '@tuckloft/app/src/phone/remote-apps/PhoneWebAppFrame';
import { createRef, type Ref } from 'react';
import { Linking } from 'react-native';

interface WebViewProps {
  ref: Ref<unknown>;
  source: { uri?: string; html?: string };
  incognito?: boolean;
  onShouldStartLoadWithRequest(request: { url: string }): boolean;
}

const mockCloseListener = jest.fn();
const mockInjectJavaScript = jest.fn<void, [string]>();
let mockWebViewProps: WebViewProps;

jest.mock('react-native-webview', () => {
  const { useImperativeHandle } = jest.requireActual<typeof import('react')>('react');
  function WebView(props: WebViewProps) {
    mockWebViewProps = props;
    useImperativeHandle(props.ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return null;
  }
  return { WebView };
});
jest.mock('@tuckloft/app/src/account/use-account', () => ({ useAccount: () => ({}) }));
jest.mock('@tuckloft/app/src/phone/files/loopback-tcp', () => ({
  listenOnLoopback: () => Promise.resolve({ port: 4000, close: mockCloseListener }),
}));

async function renderWebAppFrame() {
  const showToast = jest.fn<void, Parameters<Toasts['showToast']>>();
  const callbacks = { tunnel: jest.fn(), onNavigate: jest.fn(), onError: jest.fn() };
  render(
    <ToastContext value={{ showToast, showError: jest.fn() }}>
      <PhoneWebAppFrame ref={null} title="Router" startPath="/" appOrigin={null} {...callbacks} />
    </ToastContext>,
  );
  await act(() => Promise.resolve());
  return { showToast };
}

afterEach(() => jest.clearAllMocks());

describe('the web view of a remote app', () => {
  it('opens the gateway with a cookie store of its own', async () => {
    await renderWebAppFrame();

    expect(mockWebViewProps.source.uri).toMatch('http://127.0.0.1:4000/');
    expect(mockWebViewProps.incognito).toBe(true);
  });

  it.each([
    ['http://127.0.0.1:4000/status', true],
    ['about:blank', true],
    ['http://127.0.0.1:40001/', false],
    ['file:///etc/hosts', false],
    ['tel:123', false],
  ])('decides on a navigation to %s with %s', async (url, expected) => {
    await renderWebAppFrame();

    expect(mockWebViewProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
  });

  it('opens another site in the browser only when the user agrees', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    const { showToast } = await renderWebAppFrame();
    mockWebViewProps.onShouldStartLoadWithRequest({ url: 'https://example.com/' });
    expect(openUrl).not.toHaveBeenCalled();

    showToast.mock.lastCall?.[1]?.onPress();

    expect(openUrl).toHaveBeenCalledWith('https://example.com/');
  });

  it('stops listening when it is closed', async () => {
    await renderWebAppFrame();
    mockCloseListener.mockClear();

    await act(async () => screen.unmount());

    expect(mockCloseListener).toHaveBeenCalledTimes(1);
  });
});

describe('the web view of the terminal', () => {
  it('gets a page whose inlined script nothing ends early', () => {
    render(<PhoneTerminalFrame ref={null} onMessage={jest.fn()} />);

    expect(mockWebViewProps.source.html?.match(/<\/script|<!--/gi)).toEqual(['</script']);
  });

  it("receives the server's output as a string literal, never as code", () => {
    const frameRef = createRef<TerminalFrameHandle>();
    render(<PhoneTerminalFrame ref={frameRef} onMessage={jest.fn()} />);

    frameRef.current?.postMessage('");alert(1)//\n');

    expect(mockInjectJavaScript).toHaveBeenCalledWith(
      `window.postMessage("\\");alert(1)//\\n", '*');true;`,
    );
  });
});
