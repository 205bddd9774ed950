// First, since other modules use its polyfills as they load.
import './src/platform/setUp';
import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';

AppRegistry.registerComponent(name, () => App);
