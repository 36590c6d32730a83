// These keep `tsc` out of the library's own source, which is less strict than this app's.
declare module 'react-native-svg/src/elements/Path' {
  export { Path as default } from 'react-native-svg';
}

declare module 'react-native-svg/src/elements/Svg' {
  export { Svg as default } from 'react-native-svg';
}
