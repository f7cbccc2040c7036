:root {
  --navy: #2c3d5b;
  --ink: #1e2b4f;
  --quiet: #566583;
  --page: #f4f6fa;
  --tint: #e8edf6;
  --amber: #f5b942;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--ink);
  font:
    16px/1.4 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  padding: 20px 16px 80px;
  border-radius: 0 0 35px 35px;
  background: var(--navy);
  color: white;
  font-size: 22px;
  font-weight: 700;
  text-align: center;
}
header::after {
  content: '';
  display: inline-block;
  width: 7px;
  height: 7px;
  margin-left: 3px;
  border-radius: 50%;
  background: var(--amber);
}
main,
footer {
  width: min(100% - 32px, 440px);
  margin-inline: auto;
}
main {
  display: grid;
  gap: 12px;
  margin-top: -60px;
  padding: 20px 16px 16px;
  border-radius: 20px;
  background: white;
  box-shadow: 0 2px 10px rgb(30 43 79 / 8%);
}
h1 {
  font-size: 24px;
  line-height: 1.25;
}
.kicker,
dt,
footer {
  color: var(--quiet);
  font-size: 14px;
}
.text {
  white-space: pre-line;
}
dl {
  display: grid;
  gap: 10px;
  padding: 12px 14px;
  border-radius: 12px;
  background: var(--page);
}
.kicker {
  margin-bottom: -8px;
}
.kicker,
dd,
a {
  font-weight: 600;
}
a {
  padding: 13px 16px;
  border-radius: 16px;
  background: var(--tint);
  color: inherit;
  text-align: center;
  text-decoration: none;
}
a.primary {
  position: sticky;
  bottom: 12px;
  background: var(--navy);
  color: white;
}
a:active {
  opacity: 0.7;
}
footer {
  padding: 24px 16px;
  text-align: center;
}
