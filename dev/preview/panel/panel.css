body {
  margin: 0;
  background: #e8e3df;
  color: #261c1e;
  font:
    14px/1.4 Roboto,
    system-ui,
    sans-serif;
}

main {
  display: flex;
  gap: 24px;
  justify-content: safe center;
  align-items: flex-start;
  padding: 20px;
}

iframe {
  flex: none;
  width: 390px;
  height: clamp(568px, 100vh - 40px, 844px);
  border: 0;
  border-radius: 36px;
  background: white;
  box-shadow: 0 6px 24px #0002;

  &[inert] {
    opacity: 0.35;
  }
}

aside {
  flex: 0 0 380px;
  display: grid;
  gap: 12px;
  align-content: start;
  max-height: calc(100vh - 40px);
  overflow-y: auto;
}

section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 14px;
  background: white;
}

h1,
h2,
p {
  margin: 0;
}

h1 {
  font-size: 18px;
}

h2 {
  font-size: 14px;
}

small {
  color: #6b5d5b;
}

button,
select {
  min-height: 30px;
  padding: 4px 8px;
  border: 1px solid #d9d0cb;
  border-radius: 8px;
  background: #faf6f3;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.primary {
  min-height: 38px;
  border: 0;
  background: #c5432b;
  color: white;
  font-weight: 500;
}

.row {
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}

.field {
  flex: 1;
  display: grid;
  min-width: 0;

  select {
    min-width: 0;
  }
}

.record {
  display: grid;
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
