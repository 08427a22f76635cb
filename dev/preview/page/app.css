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

/* A phone's scroll bars take no width, and its text fields have no focus ring. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* On a phone, icons keep their size when text is enlarged. */
[style*='MaterialDesignIcons'] {
  text-size-adjust: 100%;
}

#root.build-error {
  box-sizing: border-box;
  padding: 20px;
  overflow: auto;
  background: #7a0b0b;
  color: #fff;
  font: 13px/1.5 monospace;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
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

.notification {
  position: fixed;
  z-index: 100000;
  inset: calc(env(safe-area-inset-top) + 8px) 8px auto;
  display: grid;
  padding: 12px 16px 12px 62px;
  border-radius: 20px;
  background: #23262d url(icon.svg) 12px center / 38px no-repeat;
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
