// Browsers have a lighter twin. For `onLayout`, which it lacks, take React Native's own View.
export { View as default } from 'react-native';
