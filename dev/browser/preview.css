html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
  font-family: system-ui, Roboto, sans-serif;
}
/* On a phone nothing shrinks in a row unless it is told to. */
svg {
  flex-shrink: 0;
}

.desk {
  display: flex;
  flex: 1;
  gap: 40px;
  justify-content: center;
  align-items: center;
  background: #dfe5ef;
  color: #1e2b4f;
}
.desk iframe {
  width: 390px;
  height: min(844px, 100vh - 56px);
  border: 12px solid #11182b;
  border-radius: 44px;
}
.desk aside {
  width: 320px;
  height: min(844px, 100vh - 56px);
  overflow-y: auto;
  font-size: 14px;
}
.desk article {
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 12px;
  background: #fff;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.push {
  position: fixed;
  top: 4px;
  left: 68px;
  right: 68px;
  padding: 4px 12px;
  border: 0;
  border-radius: 14px;
  background: #11182b;
  color: #fff;
  font:
    12px/16px system-ui,
    Roboto,
    sans-serif;
  text-align: left;
  white-space: pre;
  overflow: hidden;
  text-overflow: ellipsis;
}
.push::before {
  content: attr(data-text);
}
