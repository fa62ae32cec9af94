@font-face {
  font-family: 'Roboto-Bold';
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

@font-face {
  font-family: 'Roboto-Italic';
  src: url('../../assets/fonts/Roboto-Italic.ttf');
}

@font-face {
  font-family: 'Roboto-Medium';
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: 'Roboto-Regular';
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: 'RobotoCondensed-Bold';
  src: url('../../assets/fonts/RobotoCondensed-Bold.ttf');
}

@font-face {
  font-family: 'RobotoCondensed-Regular';
  src: url('../../assets/fonts/RobotoCondensed-Regular.ttf');
}

@font-face {
  font-family: 'RobotoSlab-Bold';
  src: url('../../assets/fonts/RobotoSlab-Bold.ttf');
}

@font-face {
  font-family: 'MaterialDesignIcons';
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #dfe6e9;
}

#root {
  display: flex;
  max-width: 430px;
  margin: 0 auto;
}

input,
textarea {
  outline: none;
}

/* A multiline input grows with its text on a phone. */
textarea {
  field-sizing: content;
}
