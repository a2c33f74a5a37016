:root {
  --page: #f5f8fc;
  --surface: #fff;
  --border: #e1e8f2;
  --text: #14213d;
  --secondary-text: #5b6880;
  --primary: #0e67c7;
  --primary-tint: #eaf4ff;
  --success: #0b7a55;
  --success-tint: #e9f8f1;
  --warning: #8f5c00;
  --warning-tint: #fff5dd;
  --error: #c62f35;
  --error-tint: #fff0f0;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    --page: #0b1220;
    --surface: #141e2e;
    --border: #2a384c;
    --text: #f2f6fc;
    --secondary-text: #a9b7ca;
    --primary: #60a5fa;
    --primary-tint: #122d49;
    --success: #63d7a8;
    --success-tint: #123429;
    --warning: #ffd36a;
    --warning-tint: #3b2c11;
    --error: #ff9b9f;
    --error-tint: #3c1d22;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 600px;
  margin: 0 auto;
  background: var(--page);
  color: var(--text);
  font:
    0.9375rem/1.47 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  padding: 16px;
}

h1 {
  font-size: clamp(1.625rem, 8vw, 2.25rem);
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.03em;
}

h2 {
  font-size: 1.0625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

main > h2 {
  margin-top: 8px;
}

h3 {
  font-size: 1rem;
}

a {
  color: var(--primary);
}

.hero {
  position: relative;
  isolation: isolate;
  display: grid;
  align-content: space-between;
  gap: 48px;
  min-height: 264px;
  padding: 16px;
  overflow: hidden;
  color: #fff;
}

.cover,
.hero::after {
  position: absolute;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.hero::after {
  content: '';
  background: linear-gradient(#0b122073, #0b122014 40%, #0b1220d9);
}

nav,
nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 44px;
  color: inherit;
  text-decoration: none;
}

hgroup p {
  font-weight: 600;
}

.brand {
  font-size: 1.25rem;
  font-weight: 800;
  letter-spacing: -0.03em;
}

.app-link {
  padding: 0 16px;
  border-radius: 22px;
  background: #0b12208c;
  font-size: 0.8125rem;
  font-weight: 700;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 0;
  border-radius: 14px;
  background: linear-gradient(90deg, #0e67c7, #0b7f76);
  color: #fff;
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.7;
}

.button.secondary {
  flex: 1;
  border: 1px solid var(--border);
  background: var(--surface);
  color: var(--text);
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  margin-top: 8px;
  text-align: center;
}

.stores p {
  width: 100%;
}

footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  padding-bottom: 16px;
}

footer a {
  padding: 13px 12px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-decoration: none;
}

@media screen and (min-width: 640px) {
  .hero {
    min-height: 320px;
    margin: 32px 16px 0;
    padding: 16px 24px 24px;
    border-radius: 22px;
  }
}

@media print {
  body {
    max-width: none;
    background: none;
  }
  .hero {
    gap: 8px;
    min-height: 0;
    padding-bottom: 0;
    color: inherit;
  }
  .cover,
  .hero::after,
  .app-link,
  .button,
  .stores,
  footer {
    display: none;
  }
  tr,
  .row {
    break-inside: avoid;
  }
  h2,
  h3 {
    break-after: avoid;
  }
}
