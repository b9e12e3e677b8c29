@import 'theme.css';
@import 'controls.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('/fonts/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('/fonts/600SemiBold/Inter_600SemiBold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1200px;
  margin: auto;
  padding: 32px 16px;
  background: var(--background);
  color: var(--foreground);
  color-scheme: dark;
  font:
    16px/22px Inter,
    sans-serif;
}

header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 16px;
  margin-bottom: 24px;
}
header img {
  width: 56px;
  border-radius: 16px;
}
header div {
  flex: 1 1 220px;
}
header p {
  color: var(--muted);
}
h1 {
  font-size: 26px;
  line-height: 32px;
}

main {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
article {
  overflow: hidden;
  border-radius: 20px;
  background: var(--surface);
}
form {
  display: grid;
  gap: 8px;
  padding: 8px 16px;
}
code {
  font:
    600 18px/24px Inter,
    sans-serif;
  font-variant-numeric: tabular-nums;
  letter-spacing: 1px;
}

.cover {
  position: relative;
  display: flex;
  flex-direction: column;
  justify-content: space-between;
  align-items: start;
  height: 150px;
  padding: 12px 16px 4px;
  isolation: isolate;
}
.cover img {
  position: absolute;
  inset: 0;
  z-index: -1;
  width: 100%;
  height: 100%;
  object-fit: cover;
  mask-image: linear-gradient(#000 35%, transparent 95%);
  filter: grayscale(1) brightness(0.6);
}
.connected .cover img {
  filter: none;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}

.badge {
  padding: 4px 12px;
  border-radius: 16px;
  background: var(--background);
  font-size: 14px;
  font-weight: 600;
}
.badge::before {
  content: '● ';
  color: var(--danger);
}
.connected .badge::before {
  color: var(--accent);
}

#toast {
  position: fixed;
  bottom: 24px;
  left: 50%;
  translate: -50%;
  padding: 12px 20px;
  border-radius: 16px;
  background: var(--foreground);
  color: var(--background);
}
#toast:empty {
  visibility: hidden;
}
