.rk-markdown-editor {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  gap: 16px;
  width: 100%;
  max-width: 1100px;
}
.rk-markdown {
  max-height: 520px;
  overflow: auto;
  color: var(--rk-text);
  line-height: 1.6;
  overflow-wrap: anywhere;
}
.rk-markdown:empty::before {
  content: 'The preview appears here.';
  color: var(--rk-muted);
}
.rk-markdown > * + * {
  margin-top: 12px;
}
.rk-markdown :is(h1, h2, h3, h4, h5, h6) {
  font-weight: 700;
}
.rk-markdown h1 {
  font-size: 22px;
}
.rk-markdown h2 {
  font-size: 18px;
}
.rk-markdown :is(ul, ol) {
  padding-left: 22px;
  list-style: revert;
}
.rk-markdown a {
  color: var(--rk-accent);
  text-decoration: underline;
  pointer-events: none;
}
.rk-markdown img {
  border-radius: 12px;
}
.rk-markdown blockquote {
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--rk-accent-tint);
}
.rk-markdown :is(th, td) {
  padding: 6px 10px;
  border: 1px solid var(--rk-border);
  text-align: left;
}
