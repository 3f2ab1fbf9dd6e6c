@media (min-width: 800px) {
  body {
    background: #dde3ec;
  }

  /* The transform makes the phone's frame the containing block of the app's modals. */
  #root,
  body > div:not(#root):has([aria-modal]) {
    position: fixed;
    top: 16px;
    left: calc(50% - 395px);
    width: 390px;
    height: min(844px, 100% - 32px) !important;
    overflow: hidden;
    border-radius: 28px;
    transform: translateZ(0);
  }

  #root {
    box-shadow: 0 12px 40px #0f172a33;
  }
}

#panel {
  position: fixed;
  inset: 16px auto 16px calc(50% + 15px);
  width: 380px;
  overflow-y: auto;
  color: #0f172a;
  font:
    13px/1.4 Inter_400Regular,
    sans-serif;
}

#panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  margin-bottom: 10px;
  padding: 12px 14px;
  border-radius: 16px;
  background: #fff;
}

#panel h2,
#panel p {
  width: 100%;
}

#panel h2,
#panel strong {
  font-family: Inter_700Bold, sans-serif;
}

#panel small,
#panel h2 span {
  color: #5b6b82;
  font-family: Inter_400Regular, sans-serif;
}

#panel button,
#panel select {
  padding: 5px 10px;
  border: 1px solid #cbd5e1;
  border-radius: 9px;
  background: #f8fafc;
  text-align: left;
}

#panel button:hover,
#panel button[aria-pressed='true'] {
  border-color: #cf3a16;
  background: #ffefea;
}

#panel a {
  color: #1d4ed8;
}

#panel :focus {
  outline: 2px solid #cf3a16;
}

#panel .notification {
  flex: 1 1 70%;
}
