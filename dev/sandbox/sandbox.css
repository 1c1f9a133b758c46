:root {
  color-scheme: light dark;
  --page: light-dark(#e9e5db, #071012);
  --card: light-dark(#fff, #162528);
  --text: light-dark(#12262a, #eef3f2);
  --soft: light-dark(#566669, #9db0b1);
  --brand: light-dark(#0e4d54, #7fd1cf);
  --tint: light-dark(#e2efef, #1e3a3e);
  --line: light-dark(#dcd9d0, #2a3d41);
  --notice: light-dark(#fdefcb, #453714);
  --trouble: light-dark(#b3261e, #ff9c92);
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    14px/1.4 Inter,
    system-ui,
    sans-serif;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 20px;
  justify-content: center;
  align-items: start;
  padding: 20px;
}

.phone {
  position: relative;
  flex: none;
  width: min(391px, 100%);
  height: clamp(560px, 100vh - 40px, 860px);
  border: 8px solid #12262a;
  border-radius: 40px;
  overflow: hidden;
  background: var(--card);
  box-shadow: 0 12px 40px #0003;
}
.phone iframe {
  width: 100%;
  height: 100%;
  border: 0;
}
.phone p {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  padding: 40px;
  text-align: center;
  background: var(--card);
  color: var(--soft);
}
@media (width > 1220px) {
  .phone {
    position: sticky;
    top: 20px;
  }
}

.world {
  flex: 1 1 340px;
  max-width: 860px;
  min-width: 0;
}
h1 {
  font-size: 22px;
}
h3 {
  margin: 0;
  font-size: inherit;
}

h2 {
  font-size: 15px;
}
.world > p {
  margin-bottom: 14px;
}
.panels {
  columns: 340px;
  gap: 14px;
}
section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
  margin-bottom: 14px;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  break-inside: avoid;
}
.soft,
small {
  color: var(--soft);
}
small {
  display: block;
  font-size: 12px;
}
[role='alert'] {
  color: var(--trouble);
}

.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: end;
}
label {
  display: grid;
  flex: 1 1 130px;
  gap: 2px;
  font-size: 12px;
  color: var(--soft);
}
label.short {
  flex: 0 1 90px;
}
input,
select,
button {
  min-height: 36px;
  padding: 0 10px;
  border-radius: 10px;
  font:
    14px Inter,
    system-ui,
    sans-serif;
}
input,
select {
  width: 100%;
  min-width: 0;
  border: 1px solid var(--line);
  background: var(--card);
  color: var(--text);
}
button {
  flex: none;
  padding: 0 14px;
  border: 0;
  background: var(--tint);
  color: var(--brand);
  font-weight: 600;
  cursor: pointer;
}
button.main {
  background: var(--brand);
  color: var(--card);
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}

ul {
  padding: 0;
  list-style: none;
}
li {
  display: flex;
  gap: 8px;
  align-items: center;
  padding: 7px 0;
  border-top: 1px solid var(--line);
  overflow-wrap: anywhere;
}
li > :first-child {
  flex: 1;
}
summary {
  display: block;
  cursor: pointer;
}
details p {
  margin-top: 6px;
  white-space: pre-line;
}
mark {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--notice);
  color: inherit;
  font-size: 16px;
  font-weight: 700;
  user-select: all;
}

table {
  border-collapse: collapse;
  font-size: 12px;
  font-variant-numeric: tabular-nums;
}
th,
td {
  padding: 4px 0 4px 8px;
  text-align: right;
}
tr > :first-child {
  padding-left: 0;
  text-align: left;
}
tbody th {
  font-weight: 400;
}
:is(tbody, tfoot) tr {
  border-top: 1px solid var(--line);
}
tfoot {
  font-weight: 700;
}

.push {
  position: absolute;
  inset: 10px 10px auto;
  padding: 10px 14px;
  border-radius: 18px;
  background: var(--card);
  color: var(--text);
  text-align: left;
  box-shadow: 0 6px 24px #0006;
  animation: leave 0s 6s forwards;
}
.push small {
  font-weight: 400;
}
@keyframes leave {
  to {
    visibility: hidden;
  }
}

.inbox {
  max-height: 240px;
  overflow-y: auto;
}
