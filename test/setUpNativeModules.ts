jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: jest.fn(),
}));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Icons are decorative, and the library's components take much of the time of each render.
jest.mock('react-native-svg', () => {
  const tags = ['Svg', 'Ellipse', 'G', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect'];
  return {
    __esModule: true,
    default: 'Svg',
    // An animated circle needs `setNativeProps`.
    Circle: jest.requireActual('react-native').View,
    ...Object.fromEntries(tags.map((tag) => [tag, tag])),
  };
});
