:root {
  color-scheme: light dark;
  --page: #f7f8fa;
  --text: #17191e;
  --secondary: #606670;
  --accent: #2c5b8e;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #121417;
    --text: #e4e6e9;
    --secondary: #9298a0;
    --accent: #9bbbe0;
  }
}
body {
  max-width: 38rem;
  margin: 0 auto;
  padding: 2rem 1.25rem 4rem;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 system-ui,
    sans-serif;
}
h1 {
  margin: 0 0 0.5rem;
  font-size: 1.875rem;
  font-weight: 600;
  letter-spacing: -0.02em;
}
h2 {
  margin: 2rem 0 0.25rem;
  font-size: 1.25rem;
  font-weight: 600;
  line-height: 1.3;
  letter-spacing: -0.015em;
}
p,
ul {
  margin: 0.5rem 0;
}
ul {
  padding-left: 1.25rem;
}
li + li {
  margin-top: 0.375rem;
}
h1 + p,
footer {
  color: var(--secondary);
}
footer {
  margin-top: 2.5rem;
  font-size: 0.875rem;
}
a {
  color: var(--accent);
}
