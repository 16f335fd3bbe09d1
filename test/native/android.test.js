import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import appConfig from '../../app.json';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const MAIN_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app/src/main');
const RESOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'res');
const FONT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets/fonts');

const REPEATABLE_TAGS = [
  'color',
  'exclude',
  'include',
  'locale',
  'meta-data',
  'path',
  'string',
  'style',
  'uses-permission',
  'uses-permission-sdk-23',
];

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name, jsonPath, isLeaf, isAttribute) =>
    !isAttribute && REPEATABLE_TAGS.includes(name),
});

const readText = (...segments) =>
  fs.readFileSync(path.join(...segments), 'utf8');

const readXml = (...segments) => {
  const shouldValidate = true;
  return xmlParser.parse(readText(...segments), shouldValidate);
};

const getShortName = ({ name }) => name.replace('android.permission.', '');
const isRemoved = ({ node }) => node === 'remove';

const { manifest } = readXml(MAIN_DIRECTORY, 'AndroidManifest.xml');
const { application } = manifest;
const buildScript = readText(PROJECT_DIRECTORY, 'android/app/build.gradle');
const gradleProperties = readText(
  PROJECT_DIRECTORY,
  'android/gradle.properties',
);
const mainActivity = readText(
  MAIN_DIRECTORY,
  'java/app/tallsprig/MainActivity.kt',
);

describe('identity', () => {
  test.each(['namespace', 'applicationId'])('%s is app.tallsprig', property => {
    expect(buildScript).toContain(`${property} "app.tallsprig"`);
  });

  test('versionName equals the version in package.json', () => {
    expect(buildScript).toContain(`versionName "${packageJson.version}"`);
  });

  test('the main component name equals the name in app.json', () => {
    expect(mainActivity).toContain(
      `getMainComponentName(): String = "${appConfig.name}"`,
    );
  });

  test('the launcher label equals the displayName in app.json', () => {
    const { resources } = readXml(RESOURCE_DIRECTORY, 'values/strings.xml');

    expect(resources.string).toContainEqual({
      name: 'app_name',
      '#text': appConfig.displayName,
    });
  });
});

describe('permissions', () => {
  const permissions = manifest['uses-permission'];
  const findPermission = shortName =>
    permissions.find(permission => getShortName(permission) === shortName);

  test('only the permissions that the app uses are requested', () => {
    const requestedNames = permissions
      .filter(permission => !isRemoved(permission))
      .map(getShortName);

    expect(requestedNames.sort()).toEqual([
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each(['ACCESS_FINE_LOCATION', 'BLUETOOTH', 'BLUETOOTH_ADMIN'])(
    '%s is limited to API 30 and earlier',
    shortName => {
      expect(findPermission(shortName).maxSdkVersion).toBe('30');
    },
  );

  test('BLUETOOTH_SCAN has the neverForLocation flag', () => {
    expect(findPermission('BLUETOOTH_SCAN').usesPermissionFlags).toBe(
      'neverForLocation',
    );
  });

  test.each([
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'WRITE_EXTERNAL_STORAGE',
  ])('the library permission %s is marked for removal', shortName => {
    expect(findPermission(shortName).node).toBe('remove');
  });

  test('the location permissions of RxAndroidBle are marked for removal', () => {
    const removedNames = manifest['uses-permission-sdk-23']
      .filter(isRemoved)
      .map(getShortName);

    expect(removedNames).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
    ]);
  });

  test('every permission in the source manifest of a dependency is requested or removed', () => {
    const libraryPermissionNames = Object.keys(packageJson.dependencies)
      .map(packageName =>
        path.join(
          PROJECT_DIRECTORY,
          'node_modules',
          packageName,
          'android/src/main/AndroidManifest.xml',
        ),
      )
      .filter(manifestPath => fs.existsSync(manifestPath))
      .flatMap(
        manifestPath => readXml(manifestPath).manifest['uses-permission'] ?? [],
      )
      .map(getShortName);
    const declaredNames = [
      ...permissions,
      ...manifest['uses-permission-sdk-23'],
    ].map(getShortName);

    expect(libraryPermissionNames).not.toHaveLength(0);
    expect(declaredNames).toEqual(
      expect.arrayContaining(libraryPermissionNames),
    );
  });
});

describe('privacy', () => {
  const extractionRules = readXml(
    RESOURCE_DIRECTORY,
    'xml/data_extraction_rules.xml',
  )['data-extraction-rules'];

  test('backup is disabled on API 30 and earlier', () => {
    expect(application.allowBackup).toBe('false');
  });

  test('the manifest references the data extraction rules', () => {
    expect(application.dataExtractionRules).toBe('@xml/data_extraction_rules');
  });

  test('cloud backup excludes every storage domain', () => {
    const domains = [
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
      'device_root',
      'device_file',
      'device_database',
      'device_sharedpref',
    ];

    expect(extractionRules['cloud-backup']).toEqual({
      exclude: domains.map(domain => ({ domain, path: '.' })),
    });
  });

  test('device transfer includes only the database directory', () => {
    expect(extractionRules['device-transfer']).toEqual({
      include: [{ domain: 'file', path: 'database' }],
    });
  });

  test('the native Sentry SDK does not initialize automatically', () => {
    expect(application['meta-data']).toContainEqual({
      name: 'io.sentry.auto-init',
      value: 'false',
    });
  });
});

describe('release signing', () => {
  test('the release key is the only signingConfig assigned', () => {
    expect(buildScript.match(/\bsigningConfig\b.*/g)).toEqual([
      'signingConfig = signingConfigs.findByName("release")',
    ]);
  });

  test('build.gradle contains no password literal', () => {
    expect(buildScript).not.toMatch(/(store|key)Password[\s=]+["']/);
  });

  test('gradle.properties contains no signing property', () => {
    expect(gradleProperties).not.toContain('TALLSPRIG_UPLOAD_');
  });
});

describe('main activity', () => {
  test('edge-to-edge display is enabled', () => {
    expect(gradleProperties).toMatch(/^edgeToEdgeEnabled=true$/m);
  });

  test('windowSoftInputMode is adjustResize', () => {
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });

  test('the manifest does not lock the orientation of tablets', () => {
    expect(application.activity).not.toHaveProperty('screenOrientation');
  });

  test('portrait is requested below the tablet width', () => {
    expect(mainActivity).toMatch(
      /< TABLET_MIN_WIDTH_DP\) \{\s+ActivityInfo\.SCREEN_ORIENTATION_PORTRAIT/,
    );
  });

  test('the launch theme is the splash theme', () => {
    expect(application.activity.theme).toBe('@style/BootTheme');
  });

  test.each([
    'RNBootSplash.init(this, R.style.BootTheme)',
    'fragmentFactory = RNScreensFragmentFactory()',
  ])('%s precedes super.onCreate', statement => {
    const [precedingSource] = mainActivity.split('super.onCreate(');

    expect(precedingSource).toContain(statement);
  });
});

describe('resources', () => {
  test('every resource reference has a definition', () => {
    const resourcePaths = fs
      .readdirSync(RESOURCE_DIRECTORY, { recursive: true })
      .filter(resourcePath => path.extname(resourcePath) !== '');
    const fileDefinitions = resourcePaths.map(resourcePath => {
      const { dir, name } = path.parse(resourcePath);
      const [resourceType] = dir.split('-');
      return `@${resourceType}/${name}`;
    });
    const valueDefinitions = ['color', 'string', 'style'].flatMap(
      resourceType => {
        const { resources } = readXml(
          RESOURCE_DIRECTORY,
          `values/${resourceType}s.xml`,
        );
        return resources[resourceType].map(
          ({ name }) => `@${resourceType}/${name}`,
        );
      },
    );
    const references = [...resourcePaths, '../AndroidManifest.xml']
      .filter(resourcePath => resourcePath.endsWith('.xml'))
      .map(resourcePath => readText(RESOURCE_DIRECTORY, resourcePath))
      .flatMap(source => source.match(/@\w+\/\w+/g) ?? [])
      // AppCompat defines the resources with the abc_ prefix.
      .filter(reference => !reference.includes('/abc_'));

    expect([...fileDefinitions, ...valueDefinitions]).toEqual(
      expect.arrayContaining(references),
    );
  });

  test.each(['ic_launcher', 'ic_launcher_round'])(
    '%s is adaptive with a monochrome layer',
    iconName => {
      const icon = readXml(
        RESOURCE_DIRECTORY,
        `mipmap-anydpi-v26/${iconName}.xml`,
      );

      expect(icon['adaptive-icon']).toEqual({
        background: { drawable: '@color/ic_launcher_background' },
        foreground: { drawable: '@drawable/ic_launcher_foreground' },
        monochrome: { drawable: '@drawable/ic_launcher_monochrome' },
      });
    },
  );

  test.each([
    'ic_launcher_foreground',
    'ic_launcher_monochrome',
    'ic_notification',
  ])('%s has the path data of sprig.svg', drawableName => {
    const { svg } = readXml(PROJECT_DIRECTORY, 'assets/icon/sprig.svg');
    const { vector } = readXml(
      RESOURCE_DIRECTORY,
      `drawable/${drawableName}.xml`,
    );

    expect(vector.group.path.map(element => element.pathData)).toEqual(
      svg.path.map(element => element.d),
    );
  });

  test.each([
    ['values', '#FCFBF9'],
    ['values-night', '#0F172A'],
  ])('the splash background in %s is %s', (directoryName, expectedColor) => {
    const { resources } = readXml(
      RESOURCE_DIRECTORY,
      directoryName,
      'colors.xml',
    );
    const color = resources.color.find(
      ({ name }) => name === 'bootsplash_background',
    );

    expect(color['#text'].toUpperCase()).toBe(expectedColor);
  });

  test('the locale configuration lists the supported languages', () => {
    const localeConfig = readXml(RESOURCE_DIRECTORY, 'xml/locale_config.xml');
    const languages = localeConfig['locale-config'].locale.map(
      ({ name }) => name,
    );

    expect(languages).toEqual(['en', 'de', 'es', 'fr', 'ko']);
  });

  test.each(fs.readdirSync(FONT_DIRECTORY))(
    'the linked copy of %s equals its source',
    fileName => {
      const sourceFont = fs.readFileSync(path.join(FONT_DIRECTORY, fileName));
      const linkedFont = fs.readFileSync(
        path.join(MAIN_DIRECTORY, 'assets/fonts', fileName),
      );

      expect(linkedFont.equals(sourceFont)).toBe(true);
    },
  );
});
