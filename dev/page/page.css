:root {
  color-scheme: light dark;
  font:
    14px/1.45 system-ui,
    sans-serif;
}
body {
  display: flex;
  justify-content: center;
  gap: 40px;
  margin: 0;
  padding: 20px;
  background: light-dark(#dfe3ea, #0b1220);
}
#phone {
  position: sticky;
  top: 20px;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 8px solid #1f2937;
  border-radius: 32px;
}
aside {
  width: 400px;
}
h1 {
  font-size: 20px;
}
h2 {
  margin: 24px 0 8px;
  font-size: 15px;
}
#logins {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 8px;
}
button,
details {
  padding: 10px 12px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#fff, #1f2937);
  font: inherit;
  text-align: left;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
button,
summary {
  cursor: pointer;
}
.inbox {
  display: grid;
  gap: 8px;
}
.inbox:empty::before {
  content: 'Nothing yet.';
  opacity: 0.7;
}
