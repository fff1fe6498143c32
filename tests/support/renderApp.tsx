import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import type { Schemas } from '@/api/types';
import { storeBilling } from '@/billing/storeBilling';
import type { Billing } from '@/billing/types';
import { ServicesContext } from '@/hooks/useServices';
import { setSession } from '@/stores/session';

import { buildUser } from './accountFixtures';

type RenderOptions = { user?: Schemas['UserResponse'] | null; billing?: Billing };

/** Renders the real route tree at `path`, signed in unless `user` is null. It turns on fake timers. */
export async function renderApp(
  path: string,
  { user = buildUser(), billing = storeBilling }: RenderOptions = {},
) {
  setSession(user && { token: 'test-token', user });
  const services = { billing };
  const app = renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return app;
}

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setOnline(isOnline: boolean) {
  await act(async () => onlineManager.setOnline(isOnline));
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'checkbox' | 'radio' | 'tab' = 'button',
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(0);
}

export async function fillField(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
