:root {
  color-scheme: light dark;
  --background: #f4f4f5;
  --surface: #ffffff;
  --surface-raised: #e9e9ec;
  --border: #e0e0e4;
  --foreground: #16181b;
  --muted: #5d5f66;
  --accent: #ff8a3d;
  --on-accent: #1b1208;
  --link: #a84300;
  --glow: #ff8a3d33;
  --sky: #ffe6d4;
  --far-ridge: #f5b98f;
  --near-ridge: #b9683a;
  --silhouette: #16181b;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #1b1d21;
    --surface: #25282d;
    --surface-raised: #30333a;
    --border: #363940;
    --foreground: #f4f4f5;
    --muted: #aaabad;
    --link: #ffa565;
    --sky: #5c3d2c;
    --far-ridge: #8a4f2b;
    --near-ridge: #3d2a21;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: 20px;
  min-height: 100dvh;
  padding: 20px;
  background: radial-gradient(30rem 18rem at top right, var(--glow), transparent) var(--background);
  color: var(--muted);
  font: 500 0.9375rem/1.47 Poppins, system-ui, sans-serif;
  text-align: center;
}

header,
h1 {
  color: var(--foreground);
  font-weight: 700;
  letter-spacing: -0.01em;
}

header {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 10px;
  font-size: 1.25rem;
}

header svg {
  width: 36px;
}

h1 {
  font-size: 1.625rem;
  line-height: 1.23;
  overflow-wrap: anywhere;
  text-wrap: balance;
}

main {
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--surface);
}

main svg {
  display: block;
}

.unavailable svg {
  filter: grayscale(1);
}

section {
  display: grid;
  gap: 8px;
  padding: 24px 20px;
}

.overline {
  color: var(--link);
  font-weight: 600;
}

a {
  border-radius: 999px;
  font-weight: 600;
  text-decoration: none;
}

.button {
  margin: 12px 0 8px;
  padding: 15px 20px;
  background: var(--accent);
  color: var(--on-accent);
}

nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 4px;
}

nav a {
  flex: 1 0 8rem;
  padding: 13px 8px;
  background: var(--surface-raised);
  color: var(--foreground);
  font-size: 0.8125rem;
}

a:active {
  opacity: 0.8;
}

a:focus-visible {
  outline: 2px solid var(--foreground);
  outline-offset: 2px;
}

.caption,
footer {
  font-size: 0.8125rem;
  text-wrap: balance;
}
