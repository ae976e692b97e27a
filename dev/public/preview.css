html,
body {
  height: 100%;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

#preview-panel {
  max-height: 60%;
  overflow: auto;
  padding: 4px 16px;
  background: #1c2927;
  color: #eaf3f0;
  font:
    13px/1.5 system-ui,
    sans-serif;
}

#preview-panel a {
  color: #5fe0be;
}

#preview-panel h2 {
  font-size: inherit;
}

#preview-panel summary {
  cursor: pointer;
  font-weight: 600;
}

#preview-panel ul {
  padding: 0;
  list-style: none;
}

/* In a wide window the body is a phone. Its transform makes it the containing block of the app's modals. */
@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    background: #1c2927;
  }

  body {
    width: 390px;
    height: min(844px, 96vh);
    transform: translateX(170px);
  }

  #preview-panel {
    position: absolute;
    inset: 0 auto 0 -340px;
    width: 290px;
    max-height: none;
  }
}
