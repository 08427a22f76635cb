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

body {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 24px 56px;
  min-height: 100vh;
  padding: 16px;
  background: var(--page);
  color: var(--text);
  font: 14px/1.35 Nunito-Regular, sans-serif;
}

.phone {
  position: relative;
  flex: none;
  overflow: hidden;
  padding: 22px 10px;
  border-radius: 38px;
  background: #14161a;
  box-shadow: 0 0 0 2px #4b515b, 0 24px 60px #0004;
}

/* As tall as the window allows, between a small phone and a large one. */
#app {
  display: block;
  width: 375px;
  height: clamp(620px, 100vh - 76px, 812px);
  border: 0;
  border-radius: 16px;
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
  font: 15px Poppins-Medium, sans-serif;
}

aside {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  width: min(500px, 100%);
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

h1 {
  font: 18px/1.3 Poppins-SemiBold, sans-serif;
}

h2,
legend {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: 12px;
  width: 100%;
  font: 14px Poppins-SemiBold, sans-serif;
}

aside p,
small {
  color: var(--muted);
  font: 13px/1.35 Nunito-Regular, sans-serif;
  overflow-wrap: anywhere;
}
