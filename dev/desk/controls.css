body {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  align-items: start;
  gap: 20px;
  margin: 16px;
  background: #f3eff4;
  color: #241c2b;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

.controls,
.controls fieldset,
.controls label:has(select) {
  display: grid;
  grid-template-columns: 100%;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.controls {
  width: 140px;
  gap: 18px;
  accent-color: #d6336c;

  h1 {
    display: flex;
    align-items: center;
    gap: 10px;
    margin: 0;
    font-size: 20px;
  }

  h1 img {
    width: 32px;
    border-radius: 8px;
  }

  h2,
  legend,
  label:has(select) {
    margin: 0;
    font-size: inherit;
    font-weight: 600;
  }

  legend {
    padding: 0 0 6px;
  }

  button,
  select,
  [type='datetime-local'],
  .file {
    padding: 8px;
    border: 1px solid #d5cedb;
    border-radius: 8px;
    background: white;
    color: inherit;
    font:
      400 13px system-ui,
      sans-serif;
    cursor: pointer;
  }

  .main {
    border-color: #d6336c;
    background: #d6336c;
    color: white;
    font-weight: 600;
  }

  button:disabled,
  .file:has(:disabled) {
    opacity: 0.5;
    cursor: default;
  }

  .file {
    text-align: center;
  }

  .file:has(:focus-visible) {
    outline: auto;
  }

  .file input {
    position: absolute;
    width: 1px;
    opacity: 0;
  }
}

#world {
  width: 240px;
}

#messages {
  max-height: 400px;
  margin: -12px 0 0;
  padding: 0;
  overflow: auto;
  overflow-wrap: anywhere;

  &:empty::before {
    content: 'Sign-in codes appear here.';
  }

  li {
    display: grid;
    margin-bottom: 6px;
    padding: 8px;
    border-radius: 8px;
    background: white;
  }
}
