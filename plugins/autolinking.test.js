const { runExpoScript } = require('./testing/runExpoScript');

function resolveShutterKeyModule(platform) {
  const output = runExpoScript('autolinking', ['resolve', '--platform', platform, '--json']);
  return JSON.parse(output).modules.find((module) => module.packageName === 'shutter-key');
}

test('links the shutter key module and its key handler on Android', () => {
  expect(resolveShutterKeyModule('android').projects).toMatchObject([
    {
      modules: [{ classifier: 'app.kagosoro.shutterkey.ShutterKeyModule' }],
      packages: ['app.kagosoro.shutterkey.ShutterKeyPackage'],
    },
  ]);
});

test('links the shutter key module on iOS', () => {
  expect(resolveShutterKeyModule('apple')).toMatchObject({
    pods: [{ podName: 'ShutterKey' }],
    modules: [{ class: 'ShutterKeyModule' }],
  });
});
