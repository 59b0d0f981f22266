import 'react-native-gesture-handler/jestSetup';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Icons and the target frame are decorative, and they are a large share of each screen's elements.
jest.mock('react-native-svg', () => {
  const names =
    'default Svg Circle Defs Ellipse G Line LinearGradient Path Polygon Polyline Rect Stop Text';
  const entries = names.split(' ').map((name) => [name, () => null]);
  return { __esModule: true, ...Object.fromEntries(entries) };
});
