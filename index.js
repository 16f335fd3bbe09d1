// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import './global.css';
import * as fs from '@dr.pogodin/react-native-fs';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import {
  AccessibilityInfo,
  AppRegistry,
  AppState,
  Linking,
  PermissionsAndroid,
  Platform,
  Vibration,
} from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import bootSplash from 'react-native-bootsplash';
import * as localize from 'react-native-localize';
import * as sqlite from 'react-native-nitro-sqlite';
import App from './App';
import { name as appName } from './app.json';
import { createPhoneServices } from './src/services/createPhoneServices';

const services = createPhoneServices({
  accessibilityInfo: AccessibilityInfo,
  appState: AppState,
  bootSplash,
  createBleManager: () => new BleManager(),
  fs,
  keepAwake,
  linking: Linking,
  localize,
  permissionsAndroid: PermissionsAndroid,
  platform: Platform,
  sqlite,
  vibration: Vibration,
});

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
