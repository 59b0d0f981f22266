const IMAGE_MESSAGE = 'The app takes no photo or video and stores no image.';
const FILE_MESSAGE = 'The app writes no files. Use the storage service.';
const AUDIO_MESSAGE = 'Audio is recognized on the device and never stored.';
const NETWORK_MESSAGE = 'No data leaves the device.';

/** Matches each name as an import, a global, a method or an option. */
function forbidIdentifiers(names, message) {
  return { selector: `Identifier[name=/^(${names.join('|')})$/]`, message };
}

const RESTRICTED_SYNTAX = [
  forbidIdentifiers(
    [
      '(use|create)(Photo|Video)Output',
      'capturePhoto(ToFile)?',
      'createRecorder',
      'startRecording',
      'takeSnapshot',
      'convertFrameToImage(Async)?',
      'PhotoRecognizer',
      'recognizePhoto',
    ],
    IMAGE_MESSAGE,
  ),
  forbidIdentifiers(['saveTo(Temporary)?File(Async)?'], FILE_MESSAGE),
  forbidIdentifiers(['recordingOptions', 'androidRecognitionServicePackage'], AUDIO_MESSAGE),
  {
    selector: "Property[key.name='requiresOnDeviceRecognition'][value.value!=true]",
    message: AUDIO_MESSAGE,
  },
  forbidIdentifiers(
    ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'sendBeacon', 'openURL'],
    NETWORK_MESSAGE,
  ),
  { selector: "Property[key.name='uri'] > Literal[value=/^https?:/]", message: NETWORK_MESSAGE },
  // Not a privacy rule. It is here because a second configuration of no-restricted-syntax for
  // the same files would replace this one.
  {
    selector: "ImportDeclaration[source.value='lucide-react-native'][importKind!='type']",
    message: "Import from 'lucide-react-native/icons/<name>': the root bundles every icon.",
  },
];

const RESTRICTED_IMPORTS = {
  paths: [
    { name: 'react-native', importNames: ['Share'], message: NETWORK_MESSAGE },
    {
      name: 'react-native-vision-camera-ocr-plus',
      importNames: ['Camera', 'useTranslate'],
      message: 'These exports create a translator, which downloads models.',
    },
  ],
  patterns: [
    {
      group: [
        'expo-camera',
        'expo-image-picker',
        'expo-media-library',
        'react-native-nitro-image',
        'react-native-view-shot',
      ],
      message: IMAGE_MESSAGE,
    },
    { group: ['expo-file-system', 'react-native-fs', 'fs', 'node:fs'], message: FILE_MESSAGE },
    { group: ['expo-audio', 'expo-av'], message: AUDIO_MESSAGE },
    {
      group: [
        'axios',
        'expo/fetch',
        'expo-sharing',
        'expo-updates',
        'expo-web-browser',
        'react-native-webview',
        '@reduxjs/toolkit/query',
      ],
      message: NETWORK_MESSAGE,
    },
  ],
};

module.exports = [
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: ['**/*.test.*', '**/testing/**'],
    rules: {
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'no-restricted-imports': ['error', RESTRICTED_IMPORTS],
    },
  },
];
