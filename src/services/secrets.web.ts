// A browser has no keychain.
export { default as secrets } from '@react-native-async-storage/async-storage';
