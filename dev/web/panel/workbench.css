.workbench {
  display: flex;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding: 0 24px;
  background: radial-gradient(circle at 22% 40%, rgb(255 107 157 / 12%), transparent 45%), #0b0b0c;
}

.phone-frame {
  flex: none;
  align-self: center;
  width: 390px;
  height: min(808px, 100% - 72px);
  padding: 20px 0 16px;
  overflow: hidden;
  border: 6px solid #2c2c2e;
  border-radius: 44px;
  background: #131313;
  box-shadow: 0 24px 64px rgb(0 0 0 / 60%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
  }
}

.panel {
  flex: 0 1 820px;
  padding: 24px 0;
  overflow-y: auto;
  scrollbar-width: thin;
  font-size: 14px;

  header {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    margin-bottom: 16px;
  }

  h1,
  h2,
  p,
  ul {
    margin: 0;
    padding: 0;
  }

  h1 {
    font-size: 22px;
  }

  h2 {
    font-size: 15px;
  }

  h1 span,
  p,
  small {
    color: rgb(255 255 255 / 68%);
    font-size: 13px;
    font-weight: 400;
    line-height: 1.4;
    white-space: pre-line;
  }

  small {
    display: block;
  }

  time {
    font-size: 18px;
    font-weight: 500;
  }

  section {
    display: grid;
    gap: 10px;
    margin-bottom: 12px;
    padding: 16px;
    border: 1px solid rgb(255 255 255 / 10%);
    border-radius: 16px;
    background: #1a1a1a;
  }

  ul:empty {
    display: none;
  }

  li,
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    overflow-wrap: anywhere;
  }

  li {
    padding: 10px 0;
    border-top: 1px solid rgb(255 255 255 / 8%);
  }

  summary {
    display: block;
    cursor: pointer;
  }

  a,
  button,
  select {
    flex: none;
    padding: 8px 12px;
    border: 0;
    border-radius: 16px;
    background: #313131;
    color: #fff;
    font:
      500 13px/16px Roboto,
      system-ui,
      sans-serif;
    text-decoration: none;
    cursor: pointer;

    &:hover {
      filter: brightness(1.25);
    }

    &:disabled {
      opacity: 0.5;
      cursor: default;
    }
  }

  select {
    width: 170px;
    border-right: 10px solid transparent;
  }

  input[type='checkbox'] {
    width: 20px;
    height: 20px;
    accent-color: #ff6b9d;
  }

  .primary {
    background: linear-gradient(to right, #ff6b9d, #ff6b35);
    color: #131313;
  }

  .icon {
    display: inline-block;
    width: 26px;
    color: #ff6b9d;
    font: 14px FontAwesome6Free-Solid;
  }

  .scrolling {
    max-height: 228px;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  .button-row {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }

  .panel-columns {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
    column-gap: 12px;
  }
}
