export { Ionicons as Glyph } from '@react-native-vector-icons/ionicons/static';
