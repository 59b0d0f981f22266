const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT } = require('./testing/runExpoScript');

// These fail when an upgrade or an install with --ignore-scripts has dropped a patch.

function readLibraryFile(relativePath) {
  return fs.readFileSync(path.join(PROJECT_ROOT, 'node_modules', relativePath), 'utf8');
}

test('iOS speech recognition refuses to start without on-device support', () => {
  expect(readLibraryFile('expo-speech-recognition/ios/ExpoSpeechRecognizer.swift')).toContain(
    'if options.requiresOnDeviceRecognition && !recognizer.supportsOnDeviceRecognition {',
  );
});

test('iOS installedLocales lists only locales with on-device support', () => {
  const source = readLibraryFile('expo-speech-recognition/ios/ExpoSpeechRecognitionModule.swift');
  expect(source).toMatch(/installedLocales = supportedLocales\.filter \{\s+.*supportsOnDevice/);
});

test('iOS getVolume reads the audio session, not the hidden slider', () => {
  expect(readLibraryFile('react-native-volume-manager/ios/VolumeManager.m')).toContain(
    'numberWithFloat:[strongSelf->audioSession outputVolume]',
  );
});

test('iOS volume monitoring requests the ambient category without a recording option', () => {
  expect(readLibraryFile('react-native-volume-manager/ios/VolumeManager.m')).toMatch(
    /\[audioSession setCategory:AVAudioSessionCategoryAmbient\s+error:nil\]/,
  );
});

test('iOS text recognition ignores the physical device orientation', () => {
  expect(
    readLibraryFile('react-native-vision-camera-ocr-plus/ios/HybridTextRecognizer.swift'),
  ).toContain('let uiOrient = UIImage.Orientation.right');
});

test('Android speech recognition writes no transcript to the system log', () => {
  const source = readLibraryFile(
    'expo-speech-recognition/android/src/main/java/expo/modules/speechrecognition/ExpoSpeechService.kt',
  );
  expect(source).not.toMatch(/log\(.*\$(resultsList|nonEmptyStrings)/);
});
