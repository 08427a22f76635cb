/* What the preview's phone has otherwise than the app in a browser. */

/* A phone's scroll bars take no width. */
@media (max-width: 700px), (pointer: coarse) {
  * {
    scrollbar-width: none;
  }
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
