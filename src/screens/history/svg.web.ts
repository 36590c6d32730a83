// The library's browser elements are all in one file.
export { Path, Svg } from 'react-native-svg';
