/* Pretendard's subsets 5 (Latin Extended, with ő and ű) and 6 (Latin). Other scripts use the system font. */
@font-face {
  font-family: PretendardStd-Regular;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-Regular.subset.5.woff2');
  unicode-range: U+0100-024F, U+0259, U+1E00-1EFF, U+2020, U+20A0-20AB, U+20AD-20CF, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
  font-family: PretendardStd-Regular;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-Regular.subset.6.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+2074, U+20AC, U+2122, U+2191,
    U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}
@font-face {
  font-family: PretendardStd-SemiBold;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-SemiBold.subset.5.woff2');
  unicode-range: U+0100-024F, U+0259, U+1E00-1EFF, U+2020, U+20A0-20AB, U+20AD-20CF, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
  font-family: PretendardStd-SemiBold;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-SemiBold.subset.6.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+2074, U+20AC, U+2122, U+2191,
    U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}
@font-face {
  font-family: PretendardStd-Bold;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-Bold.subset.5.woff2');
  unicode-range: U+0100-024F, U+0259, U+1E00-1EFF, U+2020, U+20A0-20AB, U+20AD-20CF, U+2113, U+2C60-2C7F, U+A720-A7FF;
}
@font-face {
  font-family: PretendardStd-Bold;
  font-display: swap;
  src: url('pretendard-std/dist/web/static/woff2-dynamic-subset/PretendardStd-Bold.subset.6.woff2');
  unicode-range:
    U+0000-00FF, U+0131, U+0152-0153, U+02BB-02BC, U+02C6, U+02DA, U+02DC, U+2000-206F, U+2074, U+20AC, U+2122, U+2191,
    U+2193, U+2212, U+2215, U+FEFF, U+FFFD;
}
