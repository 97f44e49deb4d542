import { Linking } from 'react-native';

export const isCameraPossible: boolean = true;

/** A phone reads codes by itself. */
export const prepareReader = (): void => undefined;

export const openCameraSettings: (() => void) | null = () => void Linking.openSettings();
