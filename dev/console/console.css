body {
  margin: 24px;
  font: 14px system-ui;
  color: #0d1f1b;
  background: #f5f7f6;
}
h1 {
  margin: 0 auto 0 0;
  font-size: 22px;
}
h2 {
  margin: 4px 0 10px;
  font-size: 15px;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(420px, 100%), 1fr));
  gap: 14px;
}
section,
output {
  display: block;
  padding: 16px;
  border: 1px solid #dfe6e3;
  border-radius: 14px;
  background: white;
}
output {
  margin: 14px 0;
  font-family: monospace;
  overflow-wrap: anywhere;
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  margin-bottom: 8px;
}
.row > span {
  flex: 1;
  align-self: center;
}
label {
  display: grid;
  gap: 2px;
  color: #566762;
}
input,
select,
button {
  padding: 6px 10px;
  border: 1px solid #dfe6e3;
  border-radius: 8px;
  font: inherit;
}
button {
  border-color: transparent;
  color: #0a4a3f;
  background: #dff2ea;
  font-weight: 600;
  cursor: pointer;
}
a {
  color: #0a4a3f;
}
a[aria-current='true'] {
  font-weight: 700;
  text-decoration: none;
}
