html,
body {
  height: 100%;
  margin: 0;
}

.frameless {
  overflow: hidden;
}

#root {
  display: flex;
  height: 100%;
  overflow: clip;
}

#root * {
  scrollbar-width: none;
  text-rendering: geometricPrecision;
}

/* A phone draws no focus ring; the field's own border shows the focus. */
#root input,
#root textarea {
  outline: none;
}

/* A multiline input grows with its text, as it does on a phone. */
#root textarea {
  field-sizing: content;
}

/* react-native-web ignores `thumbColor` while a switch is on, and paints this teal instead. */
#root div[style*='rgb(0, 150, 136)'] {
  background-color: #ffffff !important;
}

/* react-native-safe-area-context measures this element: give it a status bar and a home bar. */
div[style*='safe-area-inset-top'] {
  padding-top: 40px !important;
  padding-bottom: 16px !important;
}

.framed {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  color-scheme: light dark;
  background: light-dark(#e4e2f0, #08071a);
  font:
    14px system-ui,
    sans-serif;
}

iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 8px solid light-dark(#1d1a49, #363260);
  border-radius: 44px;
}

#controls {
  width: 320px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

#controls section {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 12px 0;
  padding: 16px;
  border-radius: 20px;
  background: light-dark(#ffffff, #1e1b3f);
}

#controls section > :not(button) {
  width: 100%;
  margin: 0;
}

#controls h2 {
  font-size: 14px;
}

#controls label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

#controls button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: light-dark(#e8e7f2, #363260);
  font: inherit;
  cursor: pointer;
}
