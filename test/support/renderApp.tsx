import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/App';
import { createStores } from '@/stores';
import { createFakeServices, type FakeServices, type FakeServicesOptions } from '@/test/fakes/services';

import { flushPromises } from './stores';

const TRANSITION_MS = 500;

/** Runs an action, its promises and the timers of the next `elapsedMs`, which by default covers a sheet's transition. */
export async function runAndSettle(action: () => unknown = () => {}, elapsedMs = TRANSITION_MS) {
  await act(async () => {
    action();
    await flushPromises();
  });
  await act(() => jest.advanceTimersByTimeAsync(elapsedMs));
}

export async function renderAppWith(services: FakeServices) {
  render(<App services={services} stores={createStores(services)} />);
  await runAndSettle();
  await runAndSettle();
  return { services, player: services.videoPlayer.getPlayer('main') };
}

export function renderApp(options?: FakeServicesOptions) {
  return renderAppWith(createFakeServices(options));
}

/** Presses the last control with this accessible name, which is the one on top when a sheet is open. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'tab' | 'radio' | 'switch' = 'button',
) {
  const [control] = screen.getAllByRole(role, { name }).slice(-1);
  await runAndSettle(() => fireEvent.press(control));
}

/** Opens a video from the All videos tab. */
export async function playVideo(title = 'Canyon road') {
  await pressControl('All videos', 'tab');
  await pressControl(new RegExp(`^${title},`));
}

/** Chooses a command from a video's menu in the All videos tab. */
export async function runVideoAction(label: string, title = 'Canyon road') {
  await pressControl('All videos', 'tab');
  await pressControl(`More for ${title}`);
  await pressControl(label);
  await runAndSettle();
}
