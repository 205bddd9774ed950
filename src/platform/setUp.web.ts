import '@fontsource/inter/400.css';
import '@fontsource/inter/500.css';
import '@fontsource/inter/600.css';
import '@fontsource/inter/700.css';
import ionicons from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';

document.fonts.add(
  new FontFace('Ionicons', `url(${ionicons})`, { display: 'block' }),
);
