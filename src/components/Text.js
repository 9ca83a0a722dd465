// Browsers have a lighter twin.
export { Text as default } from 'react-native';
