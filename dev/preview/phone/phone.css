@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;

  @media (max-height: 700px) {
    padding: 20px 0 0 !important;
  }
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}
