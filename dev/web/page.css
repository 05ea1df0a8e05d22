@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';
@import '@fontsource/roboto/900.css';

@font-face {
  font-family: FontAwesome6Free-Solid;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Solid.ttf');
}

@font-face {
  font-family: FontAwesome6Free-Regular;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Regular.ttf');
}

@font-face {
  font-family: FontAwesome6Brands-Regular;
  src: url('@react-native-vector-icons/fontawesome6/fonts/FontAwesome6_Brands.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #131313;
  color: #fff;
  font-family: Roboto, system-ui, sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone's scroll indicators take no layout space. */
* {
  scrollbar-width: none;
}
