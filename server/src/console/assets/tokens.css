@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url(inter-latin-ext-wght-normal.woff2);
  unicode-range: U+100-2FF, U+1E00-1EFF, U+20A0-20C0;
}
@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url(inter-cyrillic-ext-wght-normal.woff2);
  unicode-range: U+460-52F;
}
@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url(inter-cyrillic-wght-normal.woff2);
  unicode-range: U+400-45F, U+490-491, U+4B0-4B1, U+2116;
}
@font-face {
  font-family: Inter;
  font-weight: 400 500;
  font-display: swap;
  src: url(inter-latin-wght-normal.woff2);
  unicode-range: U+0-FF, U+2000-206F, U+20AC, U+2122, U+2212;
}

:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f5f5f5;
  --border: #ebebeb;
  --control-border: #8f8f8f;
  --text-primary: #1a1a1a;
  --text-secondary: #6b6b6b;
  --accent: #ffe14d;
  --on-accent: #1a1a1a;
  --accent-surface: #fff8d6;
  --danger: #c62828;
  --danger-surface: #fdeeee;
  --success: #1e7b4f;
  --success-surface: #e8f5ee;
  --info: #2450d8;
  --info-surface: #ecf0fd;
  --control-height: 40px;
  --small-control-height: 32px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #121212;
    --surface: #1f1f1f;
    --border: #2b2b2b;
    --control-border: #6b6b6b;
    --text-primary: #f2f2f2;
    --text-secondary: #a3a3a3;
    --accent-surface: #332d0f;
    --danger: #ff8a80;
    --danger-surface: #361b1a;
    --success: #6fd39e;
    --success-surface: #14291e;
    --info: #93adff;
    --info-surface: #1a2140;
  }
}

@media (pointer: coarse) {
  :root {
    --control-height: 48px;
    --small-control-height: 44px;
  }
}
