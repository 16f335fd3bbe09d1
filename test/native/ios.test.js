import fs from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import xcode from 'xcode';
import appConfig from '../../app.json';
import packageJson from '../../package.json';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const IOS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'ios');
const TARGET_DIRECTORY = path.join(IOS_DIRECTORY, 'Tallsprig');
const FONT_FILE_NAMES = fs.readdirSync(
  path.join(PROJECT_DIRECTORY, 'assets/fonts'),
);
const LANGUAGES = ['en', 'de', 'es', 'fr', 'ko'];

const readText = (...segments) =>
  fs.readFileSync(path.join(...segments), 'utf8');
const readJson = (...segments) => JSON.parse(readText(...segments));
const readPlist = (...segments) => plist.parse(readText(...segments));

const project = xcode
  .project(path.join(IOS_DIRECTORY, 'Tallsprig.xcodeproj/project.pbxproj'))
  .parseSync();
const { mainGroup, knownRegions } = project.getFirstProject().firstProject;
const infoPlist = readPlist(TARGET_DIRECTORY, 'Info.plist');
const appDelegate = readText(TARGET_DIRECTORY, 'AppDelegate.swift');

const stripQuotes = value => value.replace(/^"|"$/g, '');

/**
 * Returns the paths, relative to ios/, of the files under the group or file
 * reference `objectId`. SDK frameworks and build products are omitted.
 */
const listReferencedPaths = (objectId, parentDirectory = '') => {
  const node =
    project.getPBXGroupByKey(objectId) ??
    project.getPBXVariantGroupByKey(objectId) ??
    project.pbxFileReferenceSection()[objectId];
  if (['SDKROOT', 'BUILT_PRODUCTS_DIR'].includes(node.sourceTree)) {
    return [];
  }
  const nodePath = path.posix.join(
    parentDirectory,
    stripQuotes(node.path ?? ''),
  );
  if (!node.children) {
    return [nodePath];
  }
  return node.children.flatMap(child =>
    listReferencedPaths(child.value, nodePath),
  );
};

describe.each(['Debug', 'Release'])('%s configuration', configurationName => {
  const getBuildSetting = name =>
    project.getBuildProperty(name, configurationName);

  test('the bundle identifier is app.tallsprig', () => {
    expect(getBuildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.tallsprig');
  });

  test('the marketing version equals the version in package.json', () => {
    expect(getBuildSetting('MARKETING_VERSION')).toBe(packageJson.version);
  });

  test('the build number equals the Android versionCode', () => {
    const buildScript = readText(PROJECT_DIRECTORY, 'android/app/build.gradle');
    const [, versionCode] = buildScript.match(/versionCode (\d+)/);

    expect(String(getBuildSetting('CURRENT_PROJECT_VERSION'))).toBe(
      versionCode,
    );
  });
});

describe('project.pbxproj', () => {
  test('every referenced file outside Pods exists', () => {
    const missingPaths = listReferencedPaths(mainGroup)
      .filter(filePath => !filePath.startsWith('Pods/'))
      .filter(filePath => !fs.existsSync(path.join(IOS_DIRECTORY, filePath)));

    expect(missingPaths).toEqual([]);
  });

  test('the Resources build phase contains every bundled resource once', () => {
    const { files } = project.pbxResourcesBuildPhaseObj(
      project.getFirstTarget().uuid,
    );
    const resourceNames = files
      .map(({ value }) => project.pbxBuildFileSection()[value].fileRef)
      .map(
        objectId =>
          project.getPBXVariantGroupByKey(objectId) ??
          project.pbxFileReferenceSection()[objectId],
      )
      .map(({ name }) => stripQuotes(name));
    const expectedNames = [
      'BootSplash.storyboard',
      'Colors.xcassets',
      'Images.xcassets',
      'InfoPlist.strings',
      'PrivacyInfo.xcprivacy',
      ...FONT_FILE_NAMES,
    ];

    expect(resourceNames.sort()).toEqual(expectedNames.sort());
  });
});

describe('AppDelegate', () => {
  test('the module name equals the name in app.json', () => {
    expect(appDelegate).toContain(`withModuleName: "${appConfig.name}"`);
  });

  test('the splash is initialized with the launch storyboard', () => {
    expect(appDelegate).toContain(
      `RNBootSplash.initWithStoryboard("${infoPlist.UILaunchStoryboardName}"`,
    );
  });

  test('the native Sentry SDK is not started', () => {
    expect(appDelegate).not.toContain('Sentry');
  });
});

describe('Info.plist', () => {
  test('the display name equals the displayName in app.json', () => {
    expect(infoPlist.CFBundleDisplayName).toBe(appConfig.displayName);
  });

  test('Bluetooth has the only usage description', () => {
    const usageKeys = Object.keys(infoPlist).filter(key =>
      key.endsWith('UsageDescription'),
    );

    expect(usageKeys).toEqual(['NSBluetoothAlwaysUsageDescription']);
  });

  test('no background mode is declared', () => {
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('every font in assets/fonts is registered', () => {
    expect(infoPlist.UIAppFonts).toEqual(FONT_FILE_NAMES);
  });

  test('iPhone supports only portrait', () => {
    expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
      'UIInterfaceOrientationPortrait',
    ]);
  });

  test('iPad supports every orientation', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toEqual([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationPortraitUpsideDown',
    ]);
  });
});

describe('localization', () => {
  const readBluetoothDescription = language => {
    const strings = readText(
      TARGET_DIRECTORY,
      `${language}.lproj/InfoPlist.strings`,
    );
    const [, description] = strings.match(
      /^"NSBluetoothAlwaysUsageDescription" = "([^"]+)";$/m,
    );
    return description;
  };

  test('CFBundleLocalizations lists the supported languages', () => {
    expect(infoPlist.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('knownRegions includes the supported languages', () => {
    expect(knownRegions).toEqual(expect.arrayContaining(LANGUAGES));
  });

  test.each(LANGUAGES)(
    'the project references InfoPlist.strings for %s',
    language => {
      expect(listReferencedPaths(mainGroup)).toContain(
        `Tallsprig/${language}.lproj/InfoPlist.strings`,
      );
    },
  );

  test('every language has a distinct Bluetooth usage description', () => {
    const descriptions = new Set(LANGUAGES.map(readBluetoothDescription));

    expect(descriptions.size).toBe(LANGUAGES.length);
  });

  test('the fallback Bluetooth usage description is the English one', () => {
    expect(infoPlist.NSBluetoothAlwaysUsageDescription).toBe(
      readBluetoothDescription('en'),
    );
  });
});

describe('privacy manifest', () => {
  const privacyManifest = readPlist(TARGET_DIRECTORY, 'PrivacyInfo.xcprivacy');
  const listApiCategories = manifest =>
    manifest.NSPrivacyAccessedAPITypes.map(
      entry => entry.NSPrivacyAccessedAPIType,
    );

  test.each([
    '@dr.pogodin/react-native-fs/ios',
    'react-native/React/Resources',
    'react-native/ReactCommon/react/timing',
  ])('the API categories of %s are declared', libraryDirectory => {
    const libraryManifest = readPlist(
      PROJECT_DIRECTORY,
      'node_modules',
      libraryDirectory,
      'PrivacyInfo.xcprivacy',
    );

    expect(listApiCategories(privacyManifest)).toEqual(
      expect.arrayContaining(listApiCategories(libraryManifest)),
    );
  });

  test('anonymous crash data is the only collected data type', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toMatchObject([
      {
        NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeCrashData',
        NSPrivacyCollectedDataTypeLinked: false,
        NSPrivacyCollectedDataTypeTracking: false,
      },
    ]);
  });

  test('tracking is disabled', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });
});

describe('asset catalogs', () => {
  const formatHexColor = ({ red, green, blue }) => {
    const bytes = [red, green, blue].map(component =>
      Math.round(Number(component) * 255),
    );
    return `#${Buffer.from(bytes).toString('hex').toUpperCase()}`;
  };

  test('the app icon is an opaque 1024 px square', async () => {
    const iconDirectory = path.join(
      TARGET_DIRECTORY,
      'Images.xcassets/AppIcon.appiconset',
    );
    const [image] = readJson(iconDirectory, 'Contents.json').images;

    const metadata = await sharp(
      path.join(iconDirectory, image.filename),
    ).metadata();

    expect(metadata).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test('the splash background has a default and a dark color', () => {
    const storyboard = readText(TARGET_DIRECTORY, 'BootSplash.storyboard');
    const [colorName] = storyboard.match(/BootSplashBackground-\w+/);
    const { colors } = readJson(
      TARGET_DIRECTORY,
      `Colors.xcassets/${colorName}.colorset/Contents.json`,
    );

    const variants = colors.map(({ appearances, color }) => [
      appearances?.[0].value ?? 'default',
      formatHexColor(color.components),
    ]);

    expect(Object.fromEntries(variants)).toEqual({
      default: '#FCFBF9',
      dark: '#0F172A',
    });
  });
});
