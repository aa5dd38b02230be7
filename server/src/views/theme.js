export const THEME_CSS = `
:root {
  --primary: #1e3a5f;
  --primary-dark: #152a45;
  --primary-light: #24466f;
  --accent: #d4af37;
  --accent-on-dark: #e6c65c;
  --background: #f7f0e4;
  --surface: #fffdf9;
  --border: #e8dcc6;
  --divider: #f0e8d8;
  --text: #1b2b41;
  --text-secondary: #566173;
  --text-secondary-on-dark: #c5d2e4;
  --danger: #8c3b2a;
  --warning: #6e4f0c;
  --warning-fill: #fbefcb;
  --chart-blue: #7fa3cc;
  --chart-teal: #2d8a84;
}`;

export const LOGO_SVG = `<svg class="logo" viewBox="0 0 48 48" aria-hidden="true">
<path d="M22 8a18 18 0 1 0 18 18H22z" fill="currentColor"/>
<path d="M26 4a18 18 0 0 1 18 18H26z" fill="#d4af37"/>
</svg>`;
