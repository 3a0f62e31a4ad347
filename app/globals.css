:root {
  --color-page: #09090b;
  --color-surface: #18181b;
  --color-card: #27272a;
  --color-border: #3f3f46;
  --color-text: #fafafa;
  --color-text-muted: #a1a1aa;
  --color-brand: #f97316;
  --color-danger: #ef4444;
}

* {
  box-sizing: border-box;
  margin: 0;
}

:focus-visible {
  outline: 2px solid var(--color-brand);
  outline-offset: 2px;
}

body {
  display: flex;
  flex-direction: column;
  gap: 32px;
  max-width: 720px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 24px 18px;
  background: var(--color-page);
  color: var(--color-text);
  font: 1rem/1.55 var(--font-body);
  overflow-wrap: anywhere;
}

main,
form,
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

main {
  flex: 1;
}

h1,
h2,
.wordmark {
  font: 1.875rem/1 var(--font-title);
  letter-spacing: 0.02em;
}

h1 {
  text-wrap: balance;
  font-size: clamp(2.75rem, 9vw, 4rem);
}

main > h2 {
  margin-top: 20px;
}

a {
  color: var(--color-brand);
}

ul {
  display: grid;
  gap: 6px;
  padding-left: 20px;
}

li::marker {
  color: var(--color-brand);
}

footer nav {
  display: flex;
  flex-wrap: wrap;
  column-gap: 24px;
  border-top: 1px solid var(--color-border);
}

footer a {
  padding: 14px 0;
  color: var(--color-text-muted);
  font-size: 0.8125rem;
}

label {
  display: grid;
  gap: 6px;
  font-size: 0.8125rem;
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--color-border);
  border-radius: 6px;
  color: var(--color-text);
  font: 1rem var(--font-body);
}

input {
  background: var(--color-card);
}

button {
  background: none;
  font-weight: 700;
  cursor: pointer;
}

button:active {
  scale: 0.97;
}

button:disabled {
  opacity: 0.6;
  cursor: progress;
}

button.filled {
  border: 0;
  background: var(--color-tone, var(--color-brand));
  color: var(--color-page);
}

.wordmark {
  display: inline-grid;
  color: var(--color-text);
  line-height: 0.86;
  text-decoration: none;
}

.wordmark span,
.overline {
  color: var(--color-brand);
}

.overline {
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.muted {
  color: var(--color-text-muted);
}

.card-grid {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 12px;
  margin-top: 12px;
  padding: 0;
}

.card {
  padding: 16px;
  border: 1px solid var(--color-border);
  border-radius: 8px;
  background: var(--color-surface);
}

.notice {
  padding: 16px;
  border-radius: 8px;
  border: 1px solid color-mix(in srgb, var(--color-tone, var(--color-brand)) 35%, transparent);
  background: color-mix(in srgb, var(--color-tone, var(--color-brand)) 12%, transparent);
}

.danger {
  --color-tone: var(--color-danger);
}
