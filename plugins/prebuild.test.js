const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { AndroidConfig, XML } = require('expo/config-plugins');

const englishTexts = require('../locales/en.json');

const { PROJECT_ROOT, runExpoScript } = require('./testing/runExpoScript');

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'locales', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let outputDirectory;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'kagosoro-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), resolveOutput(name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  fs.symlinkSync(modulesDirectory, resolveOutput('node_modules'), 'junction');
  runExpoScript('cli', ['prebuild', '--no-install'], outputDirectory);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

const resolveOutput = (relativePath) => path.join(outputDirectory, relativePath);
const readOutput = (relativePath) => fs.readFileSync(resolveOutput(relativePath), 'utf8');

describe('Android', () => {
  const readXml = (relativePath) =>
    XML.readXMLAsync({ path: resolveOutput(`android/app/src/${relativePath}`) });

  async function readApplication() {
    const manifest = await readXml('main/AndroidManifest.xml');
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  }

  /** Applies the additions and removals of each source set, in ascending priority. */
  async function mergePermissions(sourceSets) {
    const isGranted = {};
    for (const sourceSet of sourceSets) {
      const { manifest } = await readXml(`${sourceSet}/AndroidManifest.xml`);
      for (const { $ } of manifest['uses-permission']) {
        const name = $['android:name'].replace('android.permission.', '');
        isGranted[name] = $['tools:node'] !== 'remove';
      }
    }
    return isGranted;
  }

  test('a release build has only the camera, microphone and vibration permissions', async () => {
    expect(await mergePermissions(['main', 'release'])).toEqual({
      CAMERA: true,
      RECORD_AUDIO: true,
      VIBRATE: true,
      INTERNET: false,
      READ_EXTERNAL_STORAGE: false,
      WRITE_EXTERNAL_STORAGE: false,
      SYSTEM_ALERT_WINDOW: false,
    });
  });

  test('a debug build keeps INTERNET for Metro', async () => {
    expect(await mergePermissions(['main', 'debug'])).toMatchObject({ INTERNET: true });
  });

  test('disables backup', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (section) => {
    const rules = await readXml('main/res/xml/data_extraction_rules.xml');
    const domains = rules['data-extraction-rules'][section][0].exclude.map(({ $ }) => $.domain);
    expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
  });

  test('leaves the back gesture to React Navigation', async () => {
    expect((await readApplication()).$['android:enableOnBackInvokedCallback']).toBe('false');
  });

  test('locks the activity to portrait', async () => {
    expect((await readApplication()).activity[0].$['android:screenOrientation']).toBe('portrait');
  });

  test.each(['android.minSdkVersion=28', 'AsyncStorage_db_size_in_MB=200'])('sets %s', (line) => {
    expect(readOutput('android/gradle.properties').split(/\r?\n/)).toContain(line);
  });

  test('translates only the app name, since release lint rejects unknown strings', async () => {
    const { resources } = await readXml('main/res/values-b+ja/strings.xml');
    expect(resources.string).toEqual([{ $: { name: 'app_name' }, _: '"カゴソロ"' }]);
  });

  test.each([
    ['Noto Sans JP', 'xml_noto_sans_jp', ['400', '700']],
    ['Inter', 'xml_inter', ['700']],
  ])('registers the font family %s', async (family, resourceName, expectedWeights) => {
    expect(readOutput('android/app/src/main/java/app/kagosoro/MainApplication.kt')).toContain(
      `addCustomFont(this, "${family}", R.font.${resourceName})`,
    );
    const { font } = (await readXml(`main/res/font/${resourceName}.xml`))['font-family'];
    expect(font.map(({ $ }) => $['app:fontWeight'])).toEqual(expectedWeights);
  });
});

describe('iOS', () => {
  const USAGE_KEYS = [
    'NSCameraUsageDescription',
    'NSMicrophoneUsageDescription',
    'NSSpeechRecognitionUsageDescription',
  ];

  /** Returns the XML element that follows `key` in Info.plist, without indentation. */
  function readPlistValue(key) {
    const plist = readOutput('ios/Kagosoro/Info.plist').replace(/>\s+</g, '><');
    return plist.match(new RegExp(`<key>${key}</key>(.*?)(<key>|</dict>)`))?.[1];
  }

  const readLocalizedTexts = (locale) =>
    readOutput(`ios/Kagosoro/Supporting/${locale}.lproj/InfoPlist.strings`);

  test.each(USAGE_KEYS)('Info.plist has the English %s', (key) => {
    expect(readPlistValue(key)).toBe(`<string>${englishTexts.ios[key]}</string>`);
  });

  test.each(USAGE_KEYS)('%s is translated to Japanese', (key) => {
    expect(readLocalizedTexts('ja')).toMatch(new RegExp(`${key} = ".*ません。";`));
  });

  test.each([
    ['en', /NSCameraUsageDescription = ".*No photo or video is taken/],
    ['ja', /NSCameraUsageDescription = ".*撮影・保存はしません/],
  ])('the %s camera text says that no photo is taken', (locale, expectedText) => {
    expect(readLocalizedTexts(locale)).toMatch(expectedText);
  });

  test('requests no access to the photo library', () => {
    expect(readOutput('ios/Kagosoro/Info.plist')).not.toContain('NSPhotoLibrary');
  });

  test('excludes stored data from backups', () => {
    expect(readPlistValue('RCTAsyncStorageExcludeFromBackup')).toBe('<true/>');
  });

  test('follows the system appearance', () => {
    expect(readPlistValue('UIUserInterfaceStyle')).toBe('<string>Automatic</string>');
  });

  test('offers English and Japanese as app languages', () => {
    expect(readPlistValue('CFBundleLocalizations')).toBe(
      '<array><string>en</string><string>ja</string></array>',
    );
  });

  test('embeds the fonts', () => {
    expect(readPlistValue('UIAppFonts').match(/\w+\.ttf/g)).toEqual([
      'NotoSansJP_400Regular.ttf',
      'NotoSansJP_700Bold.ttf',
      'Inter_700Bold.ttf',
    ]);
  });
});
