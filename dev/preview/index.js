import { createRoot } from 'react-dom/client';
import * as localize from 'react-native-localize';
import initSqlJs from 'sql.js';
import App from '../../App';
import { createLocaleReader } from '../../src/services/locale/createLocaleReader';
import { createStandIns } from '../standIns/createStandIns';
import { chooseFile, downloadFile } from './browserFiles';
import { openDatabaseStorage } from './openDatabaseStorage';
import ControlPanel from './panel/ControlPanel';

const RADIO_LATENCY_MS = 150;

// The simulated person steps aside for a calibration, as the app asks them to.
const isCalibrationShown = () =>
  document.querySelector('[aria-modal] [role="progressbar"]') !== null;

const startPreview = async () => {
  const [SQL, storage] = await Promise.all([
    initSqlJs({ locateFile: fileName => `/${fileName}` }),
    openDatabaseStorage(),
    // On a phone the fonts are installed; here they must not load on first use.
    ...[...document.fonts].map(font => font.load()),
  ]);
  const { services, controls } = createStandIns(SQL, {
    bytes: storage.bytes,
    onWrite: () => storage.scheduleSave(controls.database),
    chooseFile,
    onShare: downloadFile,
    initialLocale: createLocaleReader(localize)(),
    isFloorClear: isCalibrationShown,
    latencyMs: RADIO_LATENCY_MS,
  });

  let appRoot = null;

  /** Unmounts the app, awaits `whileClosed`, and resolves once it is up again. */
  const restartApp = async whileClosed => {
    appRoot?.unmount();
    await whileClosed?.();
    const started = controls.system.waitForSplashHidden();
    appRoot = createRoot(document.getElementById('app'));
    appRoot.render(<App services={services} />);
    await started;
  };

  await restartApp();
  performance.mark('started');
  window.preview = {
    ...controls,
    restart: restartApp,
    seed: data => restartApp(() => controls.seed(data)),
  };
  createRoot(document.getElementById('panel')).render(
    <ControlPanel preview={window.preview} />,
  );
};

startPreview();
