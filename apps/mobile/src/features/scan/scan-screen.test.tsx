import { useCameraPermissions } from 'expo-camera';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { renderApp } from '../../testing/render-app';
import { ScanScreen } from '.';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView', useCameraPermissions: jest.fn() }));

function openScanner(granted, replies) {
  useCameraPermissions.mockReturnValue([{ granted }, jest.fn(), jest.fn()]);
  return renderApp({ 'clubs/[clubId]/scan': ScanScreen }, { url: '/clubs/friday/scan', replies });
}

test('with the camera denied, the screen explains and opens the settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openScanner(false);
  await screen.findByText('Camera access is off');
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a pass that stays in view is looked up once', async () => {
  const scan = jest.fn(() => ({ name: 'Dana K.', playerId: null }));
  await openScanner(true, { 'POST /clubs/friday/scans': scan });
  await screen.findByText('Scan passes');
  const { onBarcodeScanned } = screen.UNSAFE_getByType('CameraView').props;
  await act(async () => [1, 2, 3].map(() => onBarcodeScanned({ data: 'ABCD2345EFGH6789' })));
  await screen.findByText('Add to club');
  expect(scan.mock.calls).toEqual([[{ passCode: 'ABCD2345EFGH6789' }]]);
});
