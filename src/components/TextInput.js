// See the web twin.
export { TextInput as default } from 'react-native';
