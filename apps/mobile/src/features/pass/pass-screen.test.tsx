import * as Brightness from 'expo-brightness';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';
import { AppState, Platform } from 'react-native';
import { setBright } from '../../device/brightness';
import { renderApp } from '../../testing/render-app';
import { PassScreen } from '.';

const brightnessBecomes = (level) => waitFor(() => expect(Brightness.screen.level).toBe(level));

test('the pass is bright only while it is in front', async () => {
  const listeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const appBecomes = (state) => act(async () => [...listeners].map((listener) => listener(state)));

  await renderApp({ pass: PassScreen, index: () => null }, { url: '/pass' });
  await screen.findByText('ABCD 2345 EFGH 6789');
  await brightnessBecomes(1);
  await appBecomes('background');
  await brightnessBecomes(0.3);
  await appBecomes('active');
  await brightnessBecomes(1);
  act(() => router.push('/'));
  await brightnessBecomes(0.3);
  expect(Brightness.restoreSystemBrightnessAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);
});

test('flicking between tabs leaves the brightness as it was', async () => {
  await Promise.all([true, false, true, true, false].map(setBright));
  expect(Brightness.screen.level).toBe(0.3);
});
