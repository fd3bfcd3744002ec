html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
}
#root {
  display: flex;
}

.panel {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #e2e8f0;
  color: #111827;
  font:
    14px/1.4 system-ui,
    sans-serif;
}
.panel iframe {
  width: 390px;
  height: min(844px, 100vh - 40px);
  border: 8px solid #0f172a;
  border-radius: 36px;
  background: #0f172a;
}
.panel aside {
  display: grid;
  gap: 10px;
  width: 340px;
  max-height: calc(100vh - 24px);
  overflow-y: auto;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 14px 16px;
  border-radius: 18px;
  background: white;
}
.panel h2,
.panel p {
  margin: 0;
}
.panel h2 {
  font-size: 15px;
}
.panel p {
  color: #5b6472;
}
.panel label,
.panel .login {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.panel .login > * {
  overflow-wrap: anywhere;
  user-select: all;
}
.panel code {
  color: #2563eb;
  font-size: 16px;
  font-weight: 700;
}
.panel select,
.panel input:not([type="checkbox"]) {
  box-sizing: border-box;
  width: 190px;
  padding: 6px 8px;
  border: 1px solid #cbd5e1;
  border-radius: 8px;
  background: white;
  font: inherit;
}
