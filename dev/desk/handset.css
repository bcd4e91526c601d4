.phone {
  display: flex;
  align-items: start;
  gap: 12px;
}

.handset {
  position: relative;
  width: 375px;
  height: 812px;
  overflow: clip;
  border: 8px solid #1b1722;
  border-radius: 46px;
  background: #d6336c;
  color-scheme: light;

  .phone:has([name='dark']:checked) & {
    color-scheme: dark;
  }

  .phone:has([name='small']:checked) & {
    width: 320px;
    height: 568px;
  }

  > *,
  &::after {
    position: absolute;
    inset-inline: 0;
  }

  &::after {
    content: '';
    bottom: 8px;
    width: 130px;
    height: 5px;
    margin: auto;
    border-radius: 3px;
    background: #8f8898;
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
  }

  button {
    border: 0;
    font: inherit;
    cursor: pointer;
  }
}

.status-bar {
  display: flex;
  justify-content: space-between;
  padding: 14px 28px 0;
  color: light-dark(#241c2b, white);
  font-weight: 600;
  pointer-events: none;

  .lock-screen:not([hidden]) + & {
    color: white;
  }
}

.lock-screen:not([hidden]) {
  inset-block: 0;
  display: grid;
  grid-template-rows: auto 1fr auto;
  gap: 20px;
  padding: 80px 10px 40px;
  background: linear-gradient(#2b2d5c, #6d3b6b);
  color: white;

  time {
    font-size: 64px;
    text-align: center;
  }
}

.tray {
  overflow: auto;
}

.app-icon {
  display: grid;
  justify-items: center;
  gap: 6px;
  background: none;
  color: white;

  img {
    width: 60px;
    border-radius: 14px;
  }
}

.notification {
  display: grid;
  grid-template-columns: auto 1fr;
  column-gap: 10px;
  width: 100%;
  margin-bottom: 8px;
  padding: 12px;
  border-radius: 20px;
  background: light-dark(#f6f4f7, #3a3543);
  color: light-dark(#241c2b, white);
  box-shadow: 0 6px 24px #0004;
  text-align: left;

  img {
    grid-row: span 2;
    width: 36px;
    border-radius: 9px;
  }
}

.banner {
  top: 44px;
  margin: 0 10px;
}

.snackbar:not(:empty) {
  bottom: 112px;
  margin: 0 16px;
  padding: 14px 16px;
  border-radius: 6px;
  background: #323232;
  color: white;
  font-size: 14px;
  pointer-events: none;
}
