import type { Path as PathType, Svg as SvgType } from 'react-native-svg';

// Each by its own path, as the library's index would add its filters and XML parser to the app.
export const Svg: typeof SvgType = require('react-native-svg/src/elements/Svg').default;
export const Path: typeof PathType = require('react-native-svg/src/elements/Path').default;
