/* Fetched only by a page that shows Arabic letters. */
@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 400;
  font-display: swap;
  src: url('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-400-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+0870-08FF, U+FB50-FDFF, U+FE70-FEFC;
}

@font-face {
  font-family: 'Noto Sans Arabic';
  font-weight: 600;
  font-display: swap;
  src: url('@fontsource/noto-sans-arabic/files/noto-sans-arabic-arabic-600-normal.woff2');
  unicode-range: U+0600-06FF, U+0750-077F, U+0870-08FF, U+FB50-FDFF, U+FE70-FEFC;
}
