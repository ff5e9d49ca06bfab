import { NativeModules } from 'react-native';

/** react-native-ble-plx reads its native module once, at import, so this must be imported first. */
export const blePlxModule = {};

NativeModules.BlePlx = blePlxModule;
