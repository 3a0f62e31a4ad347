// A browser has no secure store; AsyncStorage uses the origin's localStorage.
export { default as secretStorage } from '@react-native-async-storage/async-storage';
