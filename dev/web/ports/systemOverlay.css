.notification-banner {
  position: fixed;
  z-index: 100000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: grid;
  gap: 2px;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: #f2f2f7;
  box-shadow: 0 8px 24px rgb(0 0 0 / 45%);
  color: #131313;
  font: inherit;
  font-size: 14px;
  text-align: left;
  cursor: pointer;
}

.account-chooser {
  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 20px 20px calc(env(safe-area-inset-bottom) + 12px);
  border: 0;
  border-radius: 24px 24px 0 0;
  background: #f2f2f7;
  color: #131313;
  color-scheme: light;

  &::backdrop {
    background: rgb(0 0 0 / 60%);
  }

  form,
  label {
    display: grid;
    gap: 8px;
    font-size: 14px;
  }

  h2 {
    margin: 0 0 8px;
    font-size: 18px;
  }

  button,
  input {
    box-sizing: border-box;
    min-height: 44px;
    padding: 6px 14px;
    border: 1px solid #d1d1d6;
    border-radius: 12px;
    background: #fff;
    color: inherit;
    font: inherit;
  }

  .account {
    display: grid;
    text-align: left;
  }

  [type='submit'] {
    background: #131313;
    color: #fff;
  }
}
