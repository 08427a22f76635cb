:root {
  color-scheme: light dark;
  background: light-dark(#f1f2f3, #040b11);
  overscroll-behavior: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
}

/* The launch screen, while the app loads. */
#root:empty {
  background: url(/app/icon.svg) center / 96px no-repeat;
}

/* A field shows its focus with a border of its own. */
input,
textarea {
  outline: none;
}

.viewfinder {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
  transform: scaleX(-1);
}

.date-picker {
  align-self: center;
  margin: 16px 0;
  padding: 12px 16px;
  border: 1px solid #8888b3;
  border-radius: 11px;
  background: none;
  font:
    20px Poppins-Medium,
    sans-serif;
}

.date-picker:focus {
  border-color: #006ec2;
}

.notification {
  position: fixed;
  z-index: 100000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: grid;
  max-width: 360px;
  margin-left: auto;
  padding: 12px 16px 12px 62px;
  border-radius: 20px;
  background: #23262d url(/app/icon.svg) 12px center / 38px no-repeat;
  box-shadow: 0 8px 24px #0006;
  color: #fff;
  font:
    14px/1.35 system-ui,
    sans-serif;
  cursor: pointer;
  animation: drop 0.25s ease-out;
}

@keyframes drop {
  from {
    translate: 0 -120%;
  }
}
