body {
  display: flex;
  align-items: center;
  justify-content: center;
}

input,
textarea {
  outline: none;
}

#root {
  position: relative;
  width: 100%;
  overflow: hidden;
}

@media (min-width: 600px) {
  #root {
    max-width: 390px;
    max-height: 844px;
    border: 8px solid #2a384c;
    border-radius: 44px;
  }
}

/* The menu is in the simulated status bar, where the app has no control. */
#development-menu {
  position: fixed;
  top: 11px;
  left: calc(50% - 52px);
  z-index: 1;
  width: 104px;
  height: 28px;
  border: 0;
  border-radius: 14px;
  appearance: none;
  background: #000;
  color: #a9b7ca;
  font: 11px sans-serif;
  text-align: center;
  cursor: pointer;
}

@media (min-width: 600px) {
  #development-menu {
    top: max(11px, 50% - 411px);
  }
}
