button,
input,
select {
  border: 1px solid var(--line);
  border-radius: 11px;
  background: var(--card);
  color: inherit;
  font:
    13px Nunito-SemiBold,
    sans-serif;
}

button,
label,
label input,
summary {
  cursor: pointer;
}

button:hover,
fieldset label:hover {
  border-color: var(--link);
  background: var(--wash);
}

:focus-visible,
fieldset label:has(:focus-visible) {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

#logins {
  display: grid;
  gap: 6px;
}

#logins button {
  display: grid;
  grid-template-columns: 96px 1fr auto;
  align-items: baseline;
  gap: 0 10px;
  padding: 8px 12px;
  text-align: left;
}

#logins strong {
  font:
    13px Poppins-Medium,
    sans-serif;
}

#logins span {
  color: var(--muted);
  font:
    12px Nunito-Regular,
    sans-serif;
}

#logins small {
  color: var(--link);
}

@media (width < 940px) {
  #logins button {
    grid-auto-flow: dense;
    grid-template-columns: 1fr auto;
  }

  #logins span {
    grid-column: span 2;
  }
}

#mail,
#no-mail {
  min-height: 40px;
}

#no-mail {
  align-content: center;
}

#mail {
  display: flex;
  align-items: baseline;
  gap: 14px;
}

#mail-text {
  margin-top: 6px;
  white-space: pre-wrap;
}

#code {
  padding: 4px 10px 4px 14px;
  border-color: var(--link);
  background: var(--wash);
  color: var(--link);
  font:
    20px Poppins-Bold,
    sans-serif;
  letter-spacing: 4px;
}

form {
  gap: 14px;
}

fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 8px;
  padding: 0;
}

select {
  max-width: 260px;
  border: 0;
  color: var(--muted);
  text-align: right;
}

fieldset label,
[name='coordinates'] {
  position: relative;
  flex: auto;
  padding: 6px 10px;
  border: 1px solid var(--line);
  border-radius: 11px;
  font:
    13px Nunito-SemiBold,
    sans-serif;
}

fieldset label {
  text-align: center;
}

fieldset label:has(:checked) {
  border-color: var(--brand);
  background: var(--brand);
  color: #fff;
}

[type='radio'] {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
}

::placeholder {
  color: var(--muted);
}

.switches,
.switches label {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 10px;
  font-family: Nunito-SemiBold, sans-serif;
}

[role='switch'] {
  width: 40px;
  height: 24px;
  border: 0;
  border-radius: 12px;
  appearance: none;
  background: #8a97a9 radial-gradient(circle, #fff 8.5px, #0000 9.5px) left /
    24px no-repeat;
  transition: background 0.15s;
}

[role='switch']:checked {
  background-color: var(--brand);
  background-position: right;
}

footer a,
footer button,
footer button:hover {
  padding: 4px 0;
  border: 0;
  background: none;
  color: var(--link);
  font:
    14px Nunito-SemiBold,
    sans-serif;
  text-decoration: underline;
  text-underline-offset: 3px;
}

#reset {
  margin-left: auto;
  color: var(--danger);
}
