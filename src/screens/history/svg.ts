// Each by its own path, as the library's index would add its filters and XML parser to the app.
// tsconfig.json points these paths at the library's type declarations.
export { default as Path } from 'react-native-svg/src/elements/Path';
export { default as Svg } from 'react-native-svg/src/elements/Svg';
