// The sheet's own input throws in a browser, which moves the page for the keyboard by itself.
export { TextInput as BareInput } from 'react-native';
