// The browser's own elements, which keep react-native-svg out of the web build.
export const Svg = 'svg';
export const Path = 'path';
