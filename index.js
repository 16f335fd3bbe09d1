// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import './global.css';
import * as fs from '@dr.pogodin/react-native-fs';
import { SENTRY_DSN } from '@env';
import * as notifeeModule from '@notifee/react-native';
import * as keepAwake from '@sayem314/react-native-keep-awake';
import * as sentry from '@sentry/react-native';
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
import share from 'react-native-share';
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
  notifeeModule,
  permissionsAndroid: PermissionsAndroid,
  platform: Platform,
  sentry,
  sentryDsn: SENTRY_DSN,
  share,
  sqlite,
  vibration: Vibration,
});

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
