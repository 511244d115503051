:root {
  color-scheme: light dark;
  --page: #fafafa;
  --card: #ffffff;
  --border: #8a92a3;
  --text: #0f172a;
  --muted: #5b6577;
  --accent: #4f46e5;
  --on-accent: #ffffff;
  --danger: #b91c1c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0d12;
    --card: #15171f;
    --border: #667085;
    --text: #f1f5f9;
    --muted: #9aa6ba;
    --accent: #8f98fa;
    --on-accent: #0b0d12;
    --danger: #fca5a5;
  }
}
* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    15px/1.5 Inter,
    system-ui,
    sans-serif;
}
main {
  max-width: 420px;
  margin: 0 auto;
  padding: 12vh 24px 48px;
}
header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 40px;
  font-size: 26px;
  font-weight: 700;
}
h1 {
  margin: 0 0 4px;
  font-size: 30px;
  line-height: 1.2;
  letter-spacing: -0.02em;
}
p {
  margin: 0 0 24px;
  color: var(--muted);
  overflow-wrap: anywhere;
}
label {
  display: block;
  margin: 16px 0 6px;
  font-size: 13px;
  font-weight: 600;
}
input {
  width: 100%;
  height: 50px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 16px;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.errorlist {
  margin: 6px 0 0;
  padding: 0;
  color: var(--danger);
  font-size: 13px;
  list-style: none;
}
.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 54px;
  margin-top: 28px;
  border: 0;
  border-radius: 16px;
  background: var(--accent);
  color: var(--on-accent);
  font: inherit;
  font-size: 16px;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.link {
  display: block;
  margin-top: 12px;
  padding: 12px;
  color: var(--accent);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
