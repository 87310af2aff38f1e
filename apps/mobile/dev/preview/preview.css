@font-face {
  font-family: PretendardStd-Regular;
  src: url('../../assets/fonts/PretendardStd-Regular.otf');
}
@font-face {
  font-family: PretendardStd-SemiBold;
  src: url('../../assets/fonts/PretendardStd-SemiBold.otf');
}
@font-face {
  font-family: PretendardStd-Bold;
  src: url('../../assets/fonts/PretendardStd-Bold.otf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  flex-direction: column;
}

/* A phone has neither scrollbars nor a focus ring around a text field. */
* {
  scrollbar-width: none;
}
input {
  outline: none;
}

/* The safe area library measures this element's padding, which gives the preview a notch and a home bar. */
body > div[style*='safe-area-inset'] {
  padding: 48px 0 28px !important;
}

.workbench {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 40px;
  align-items: center;
  justify-content: center;
  padding: 16px;
  background: #dcdbd6;
  color: #17171a;
  font: 15px PretendardStd-Regular;
}
.workbench iframe {
  width: 390px;
  height: 844px;
  border: 0;
  border-radius: 44px;
}
.workbench form {
  display: grid;
  gap: 16px;
  width: 260px;
}
.workbench label {
  display: grid;
  gap: 4px;
}
.workbench select {
  padding: 10px;
  border: 0;
  border-radius: 12px;
  background: #fff;
  font: inherit;
}
.workbench h1 {
  margin: 0;
  font: 24px PretendardStd-Bold;
}
