@font-face {
  font-family: Poppins-Medium;
  src: url('../../src/assets/fonts/Poppins-Medium.ttf');
}
@font-face {
  font-family: Poppins-SemiBold;
  src: url('../../src/assets/fonts/Poppins-SemiBold.ttf');
}
@font-face {
  font-family: Poppins-Bold;
  src: url('../../src/assets/fonts/Poppins-Bold.ttf');
}

body {
  background: #0e0f11;
}

#phone {
  position: relative;
  height: 100dvh;
  overflow: clip;
}

#app {
  display: flex;
  height: 100%;
}

/* A phone draws neither focus rings on text fields nor permanent scroll bars. */
#app :is(input, textarea) {
  outline: none;
}
#app * {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone. With `display: none`, a list's rows have no
   height, so the list mounts hundreds of them. */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  content-visibility: hidden;
}

/* A phone does not draw the inactive tabs. */
#app [style*='z-index: -1'] > [aria-hidden='true'] {
  content-visibility: hidden;
}

@media (min-width: 760px) {
  body {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 40px;
    height: 100dvh;
  }

  #phone {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border: 8px solid #000;
    border-radius: 32px;
    box-sizing: content-box;
    outline: 1px solid #363940;
  }
}
