import { setTimeout as realPause } from 'node:timers/promises';
import type * as Router from 'expo-router/testing-library';
import type { ReactTestInstance } from 'react-test-renderer';
import type * as FakeServer from '../fake-server';
import { device, plugInDevice } from './device';

// The library is loaded anew inside a test, where it could not add its hooks.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// A real server's reply may come between two steps, which React would report as a missing `act`.
Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });

const REAL_PATIENCE = 60_000;
const realNow = () => process.uptime() * 1000;

/** Sends the app's calls to the real server, as long as the phone has a signal. */
function connect() {
  const { fakeServer, dropConnection } = jest.requireActual<typeof FakeServer>('../fake-server');
  const { http } = jest.requireActual('@/core/api/http');
  fakeServer(async (call) => {
    if (!device.hasSignal) dropConnection();
    // As axios's own adapters do.
    if (!call.data) call.headers.delete('content-type');
    const reply = await fetch(process.env.E2E_URL + http.getUri(call), {
      method: call.method!.toUpperCase(),
      headers: call.headers.toJSON(true) as Record<string, string>,
      body: call.data,
    });
    const headers = Object.fromEntries(reply.headers);
    return { status: reply.status, headers, data: await reply.text() };
  });

  const netInfo = jest.requireMock('@react-native-community/netinfo');
  netInfo.refresh.mockImplementation(() => netInfo.addEventListener.mock.lastCall[0]());
}

/** Starts the app from nothing but what the device has stored, as after it was swiped away. */
export function launchApp() {
  jest.resetModules();
  plugInDevice();
  connect();
  const testing = jest.requireActual<typeof Router>('expo-router/testing-library');
  // The router's helpers mock it with less than the sheets need. The real one runs under Jest.
  jest.dontMock('react-native-reanimated');
  const { act, fireEvent } = testing;
  const view = testing.renderRouter('./app');

  /** The app's clock runs five times as fast as the server's, so that polls come sooner. */
  async function until<Found>(check: () => Found): Promise<Found> {
    const deadline = realNow() + REAL_PATIENCE;
    for (;;) {
      await act(() => realPause(20).then(() => jest.advanceTimersByTimeAsync(100)));
      try {
        return check();
      } catch (error) {
        if (realNow() < deadline) continue;
        const texts = view.queryAllByText(/./).map(({ props }) => props.children);
        throw new Error(`${error}\n${view.getPathname()} shows: ${texts.join(' | ')}`);
      }
    }
  }

  function find(what: unknown, query: () => ReactTestInstance[]) {
    return until(() => {
      const found = query().at(-1);
      if (!found) throw new Error(`There is no ${what}`);
      return found;
    });
  }

  const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

  return {
    act,
    wait,
    until,
    see: (text: string | RegExp) => find(text, () => view.queryAllByText(text)),
    async press(name: string | RegExp, role = 'button') {
      const control = await find(name, () => view.queryAllByRole(role, { name, disabled: false }));
      await act(async () => fireEvent.press(control));
    },
    async type(label: string, text: string) {
      const field = await find(label, () => view.queryAllByLabelText(label));
      await act(async () => fireEvent.changeText(field, text));
    },
    path: view.getPathname,
    async quit() {
      // Long enough for what it holds to be written to storage.
      await wait(5000);
      view.unmount();
      jest.clearAllTimers();
    },
  };
}
