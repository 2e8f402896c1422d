@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';
@import '@fontsource/roboto/600.css';
@import '@fontsource/roboto/700.css';

@font-face {
  font-family: MaterialDesignIcons;
  src: url('../../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  overflow: hidden;
}

/* A phone-width column. The transform also confines fixed-position modals to it. */
body {
  max-width: 430px;
  margin: 0 auto;
  transform: translateZ(0);
}

html {
  background: #8a929e;
}

#root {
  display: flex;
}

/* Phones draw neither scrollbar gutters nor a focus ring around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* React Navigation asks for the desktop's interface font, where Android has Roboto. */
[style*='system-ui'] {
  font-family: Roboto, sans-serif !important;
}

/*
 * A phone detaches inactive tabs. A browser stacks them behind the active one, where their controls
 * stay focusable. `display: none` would lose the scroll position of their lists.
 */
[style*='z-index: -1'] > [aria-hidden='true'] {
  visibility: hidden;
}
