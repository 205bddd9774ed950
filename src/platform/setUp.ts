// The entry point imports this first. Fonts need nothing here: the native projects bundle them.
import 'react-native-get-random-values';
import 'react-native-url-polyfill/auto';
import { crashReports } from './crashReports';
// Android can start the bundle with no screen, just to deliver a notification's event.
import './notifications';

crashReports.start();
