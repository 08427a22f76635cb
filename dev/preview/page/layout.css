:root {
  color-scheme: light dark;
  --brand: #006ec2;
  --link: light-dark(#005ea6, #5db4f7);
  --page: light-dark(#e4e9ef, #10161d);
  --card: light-dark(#fff, #1a2430);
  --text: light-dark(#2e2929, #ebebf0);
  --muted: light-dark(#5e5e5e, #a4a4ad);
  --line: light-dark(#d3d6e0, #3b4552);
  --wash: light-dark(#e9f3fb, #16324a);
  --danger: light-dark(#b80808, #f87168);
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

/* The app fills the page under the header, and the panel opens over it. */
body {
  display: grid;
  grid-template: 'header' auto 'phone' minmax(0, 1fr) / minmax(0, 1fr);
  height: 100dvh;
  background: var(--page);
  color: var(--text);
  font:
    14px/1.35 Nunito-Regular,
    sans-serif;
}

.phone {
  position: relative;
  grid-area: phone;
  overflow: hidden;
  background: #14161a;
  box-shadow: 0 0 0 1px var(--line);
}

#app {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
  background: var(--card);
}

#away {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #14161ad9;
  backdrop-filter: blur(3px);
  color: #fff;
  font:
    15px Poppins-Medium,
    sans-serif;
}

aside {
  display: none;
  z-index: 1;
  grid-area: phone;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 12px;
  overflow: auto;
  padding: 12px;
  background: var(--page);
}

body:has(#drawer[aria-expanded='true']) aside {
  display: grid;
}

section,
form {
  display: grid;
  gap: 10px;
  padding: 14px 16px 16px;
  border-radius: 19px;
  background: var(--card);
}

header,
footer {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 0 16px;
}

header {
  grid-area: header;
  margin-bottom: 12px;
}

footer {
  flex-wrap: wrap;
  row-gap: 4px;
}

#drawer {
  min-width: 72px;
}

h1 {
  font:
    18px/1.3 Poppins-SemiBold,
    sans-serif;
}

h2,
legend {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  font:
    14px Poppins-SemiBold,
    sans-serif;
}

header p,
aside p,
small {
  color: var(--muted);
  font:
    13px/1.35 Nunito-Regular,
    sans-serif;
  overflow-wrap: anywhere;
}

#kiosk {
  min-height: 36px;
}

#desk {
  flex: none;
  min-height: 36px;
  margin-left: auto;
  padding: 0 14px;
}

#desk[aria-pressed='true'] {
  border-color: var(--brand);
  background: var(--wash);
}

body.desk {
  header {
    margin: 6px 0;
  }

  #drawer {
    min-height: 36px;
  }

  aside {
    justify-self: end;
    width: min(524px, 100%);
    box-shadow: -12px 12px 32px #0003;
  }
}

/* The desk layout starts at this width. */
@media (width < 1000px) {
  body:not(.desk) #desk {
    display: none;
  }
}

@media (width < 780px) {
  header {
    gap: 12px;
    margin: 8px 0;
  }

  h1 {
    font-size: 15px;
  }

  #drawer {
    flex: none;
    height: 44px;
    margin-left: auto;
    border-color: var(--brand);
    background: var(--brand);
    color: #fff;
  }

  .phone {
    justify-self: center;
    width: min(430px, 100%);
  }
}

/* Where there is room, the app is in a phone's frame, with the panel beside it. */
@media (width >= 780px) {
  body:not(.desk) {
    grid-template:
      'phone .' 1fr
      'phone header' auto
      'phone panel' auto
      'phone .' 1fr / auto minmax(0, 500px);
    place-content: center;
    column-gap: clamp(20px, 4vw, 56px);
    height: auto;
    min-height: 100dvh;
    padding: 16px;

    .phone {
      align-self: center;
      padding: 22px 10px;
      border-radius: 38px;
      box-shadow:
        0 0 0 2px #4b515b,
        0 24px 60px #0004;
    }

    /* As tall as the window allows, between a small phone and a large one. */
    #app {
      width: 375px;
      height: clamp(620px, 100vh - 76px, 812px);
      border-radius: 16px;
    }

    #drawer {
      display: none;
    }

    aside {
      display: grid;
      grid-area: panel;
      overflow: visible;
      padding: 0;
    }
  }
}
