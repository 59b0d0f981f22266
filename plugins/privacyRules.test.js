const { ESLint } = require('eslint');

const projectConfig = require('../eslint.config');

const { PROJECT_ROOT } = require('./testing/runExpoScript');

// Passing the configuration avoids ESLint's dynamic import, which Jest does not support.
const eslint = new ESLint({
  cwd: PROJECT_ROOT,
  overrideConfigFile: true,
  overrideConfig: projectConfig,
  ruleFilter: ({ ruleId }) => ruleId.startsWith('no-restricted-'),
});

async function findViolatedRules(code, filePath = 'src/screens/Example.tsx') {
  const [result] = await eslint.lintText(code, { filePath });
  return result.messages.map((message) => message.ruleId);
}

test.each([
  "import { usePhotoOutput } from 'react-native-vision-camera';",
  "import { useVideoOutput } from 'react-native-vision-camera';",
  'VisionCamera.createPhotoOutput(options);',
  'output.capturePhotoToFile();',
  'cameraRef.current?.takeSnapshot();',
  'image.saveToTemporaryFileAsync();',
  'recognizer.start({ recordingOptions: { persist: true } });',
  'recognizer.start({ requiresOnDeviceRecognition: false });',
  'fetch(url);',
  'globalThis.fetch(url);',
  'new XMLHttpRequest();',
  'new WebSocket(url);',
  "const image = <Image source={{ uri: 'https://example.com/a.png' }} />;",
  "import { Mic } from 'lucide-react-native';",
])('forbids the syntax of %s', async (code) => {
  expect(await findViolatedRules(code)).toContain('no-restricted-syntax');
});

test.each([
  "import { File } from 'expo-file-system';",
  "import { writeAsStringAsync } from 'expo-file-system/legacy';",
  "import { Images } from 'react-native-nitro-image';",
  "import { useTranslate } from 'react-native-vision-camera-ocr-plus';",
  "import { Share } from 'react-native';",
  "import axios from 'axios';",
])('forbids %s', async (code) => {
  expect(await findViolatedRules(code)).toContain('no-restricted-imports');
});

test.each(['src/domain/cart/example.ts', 'src/services/native/example.ts', 'index.ts'])(
  'applies to %s',
  async (filePath) => {
    expect(await findViolatedRules("import axios from 'axios'; fetch(url);", filePath)).toEqual([
      'no-restricted-imports',
      'no-restricted-syntax',
    ]);
  },
);

test.each([
  "import { Camera, useFrameOutput } from 'react-native-vision-camera';",
  'recognizer.start({ requiresOnDeviceRecognition: true });',
  "import Mic from 'lucide-react-native/icons/mic';",
  "import type { LucideIcon } from 'lucide-react-native';",
])('allows %s', async (code) => {
  expect(await findViolatedRules(code)).toEqual([]);
});
