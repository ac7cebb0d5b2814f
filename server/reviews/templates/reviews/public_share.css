:root {
  --background: #f6f6f9;
  --card: #ffffff;
  --border: #d9d9dd;
  --text: #121216;
  --secondary-text: #4d4d56;
  --accent: #8852e0;
  --accent-text: #6d35c9;
  --tonal: #dbcbf6;
  --star: #b87400;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #09090b;
    --card: #0e0e11;
    --border: #27272b;
    --text: #f2f2f2;
    --secondary-text: #a1a1aa;
    --accent-text: #b794f6;
    --tonal: #33224f;
    --star: #f2b036;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  max-width: 42rem;
  margin: 0 auto;
  padding: clamp(20px, 6vw, 64px) 20px 40px;
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-bottom: 20px;
  font-size: 1.125rem;
  font-weight: 600;
  letter-spacing: -0.01em;
}

header svg {
  width: 32px;
  height: 32px;
  border-radius: 8px;
}

.card {
  padding: clamp(20px, 5vw, 36px);
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--card);
}

.caption {
  margin-bottom: 8px;
  color: var(--accent-text);
  font:
    500 0.75rem/1.3 ui-monospace,
    monospace;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

h1 {
  font-size: clamp(1.5rem, 5vw, 2rem);
  font-weight: 600;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.rating {
  display: flex;
  gap: 4px;
  margin-top: 12px;
}

.rating svg {
  width: 22px;
  fill: none;
  stroke: var(--star);
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.rating .filled {
  fill: var(--star);
}

blockquote {
  margin-top: 20px;
  font-size: 1.0625rem;
  line-height: 1.65;
  unicode-bidi: plaintext;
  white-space: pre-wrap;
}

blockquote.excerpt {
  padding-inline-start: 16px;
  border-inline-start: 3px solid var(--accent);
  font-family: Literata, Georgia, serif;
  font-size: 1.1875rem;
}

.author {
  margin-top: 24px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
  color: var(--secondary-text);
  font-size: 0.9375rem;
}

.author bdi {
  color: var(--text);
  font-weight: 600;
}

.button {
  display: block;
  margin-top: 16px;
  padding: 14px 20px;
  border-radius: 14px;
  background: var(--accent);
  color: #ffffff;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.button:hover,
.button:active {
  filter: brightness(0.92);
}

.button:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.revoked {
  padding-block: 48px;
  text-align: center;
}

.revoked svg {
  width: 56px;
  margin-bottom: 12px;
  padding: 15px;
  border-radius: 16px;
  background: var(--tonal);
  fill: none;
  stroke: var(--accent-text);
  stroke-linecap: round;
  stroke-width: 2;
}

.revoked p {
  margin-top: 8px;
  color: var(--secondary-text);
}

footer {
  margin-top: 24px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}
