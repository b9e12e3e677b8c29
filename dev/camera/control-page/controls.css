button {
  min-height: 44px;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  background: var(--raised);
  color: inherit;
  font:
    600 14px Inter,
    sans-serif;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button:disabled {
  opacity: 0.4;
  cursor: default;
}

fieldset {
  display: flex;
  gap: 4px;
  min-width: 0;
  padding: 0;
  border: 0;
}
fieldset > * {
  flex: 1;
}
fieldset button {
  padding: 0;
}
legend,
summary {
  padding: 0 0 6px;
  color: var(--muted);
  font-size: 14px;
}
summary {
  padding: 11px 0;
  cursor: pointer;
}

[data-category] {
  background: color-mix(in srgb, currentColor 13%, transparent);
}
[data-category='person'] {
  color: var(--person);
}
[data-category='vehicle'] {
  color: var(--vehicle);
}
[data-category='animal'] {
  color: var(--animal);
}
[data-category='other'] {
  color: var(--soft);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 44px;
}
.value {
  color: var(--muted);
  font-variant-numeric: tabular-nums;
}

.segments label {
  position: relative;
  border-radius: 12px;
  background: var(--background);
  color: var(--muted);
  font-size: 14px;
  font-weight: 600;
  line-height: 44px;
  text-align: center;
}
.segments label:has(:checked) {
  background: var(--foreground);
  color: var(--background);
}
.segments input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}

[type='range'] {
  flex: 1;
  min-width: 0;
  accent-color: var(--accent);
}

[role='switch'] {
  width: 50px;
  height: 30px;
  padding: 3px;
  border-radius: 15px;
  background: var(--inactive);
  appearance: none;
  cursor: pointer;
}
[role='switch']::before {
  content: '';
  display: block;
  width: 24px;
  height: 24px;
  border-radius: 50%;
  background: var(--foreground);
  transition: translate 150ms;
}
[role='switch']:checked {
  background: var(--accent);
}
[role='switch']:checked::before {
  translate: 20px;
}

.utterances {
  max-height: 132px;
  overflow-y: auto;
}
.utterances:empty {
  display: none;
}
audio {
  flex: 1;
  min-width: 0;
  height: 36px;
}
