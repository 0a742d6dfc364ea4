* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
}

body {
  --scriptFonts: Vazirmatn, 'Noto Sans Bengali';
  background: var(--background);
  color: var(--onSurface);
  font:
    16px/1.5 Inter,
    var(--scriptFonts),
    sans-serif;
  overflow-wrap: break-word;
}

h2,
h3 {
  font-size: 16px;
  font-weight: 600;
}

ul {
  padding: 0;
  list-style: none;
}

:focus-visible {
  outline: 2px solid var(--primary);
  outline-offset: 2px;
}

p[dir] {
  white-space: pre-wrap;
}

p[dir='rtl'] {
  font-family: Vazirmatn, Inter, sans-serif;
  line-height: 1.85;
}

p[dir='rtl'][lang='ur']:not(.translation) {
  font-family: 'Noto Nastaliq Urdu', Vazirmatn, serif;
  line-height: 2.3;
}

.title {
  font:
    600 22px/29px Lora,
    serif;
}

.secondary,
.section-title {
  color: var(--onSurfaceVariant);
  font-size: 14px;
}

.section-title {
  margin: 8px 8px -8px;
}

.caption {
  color: var(--onSurfaceVariant);
  font-size: 12px;
  font-weight: 400;
}

.count {
  flex: none;
  font-variant-numeric: tabular-nums;
}

.error-text {
  color: var(--error);
  font-size: 14px;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.spread {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.end {
  align-self: end;
}

.card {
  padding: 20px;
  border: 1px solid var(--outlineVariant);
  border-radius: 16px;
  background: var(--surface);
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 12px;
  background: var(--surfaceVariant);
  color: var(--onSurfaceVariant);
  font-size: 12px;
  font-weight: 600;

  &.accent,
  &.resolved {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }

  &.wrong {
    background: var(--errorContainer);
    color: var(--onErrorContainer);
  }

  &.inappropriate {
    background: var(--inverseSurface);
    color: var(--inverseOnSurface);
  }
}

.banner {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--surfaceVariant);
  color: var(--onSurfaceVariant);
  font-size: 14px;
}

.message-state {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  max-width: 400px;
  min-height: 100%;
  margin: auto;
  padding: 24px;
  text-align: center;
  overflow-wrap: anywhere;

  h2 {
    font-size: 18px;
  }
}

.icon-tile {
  display: grid;
  place-items: center;
  width: 60px;
  height: 60px;
  border-radius: 20px;
  background: var(--primaryContainer);
  color: var(--primary);

  .icon {
    width: 28px;
    height: 28px;
  }
}

.skeleton {
  display: grid;
  gap: 12px;
  padding: 8px;

  span {
    height: 88px;
    border-radius: 16px;
    background: var(--surfaceVariant);
  }

  @media (prefers-reduced-motion: no-preference) {
    animation: pulse 700ms ease-in-out infinite alternate;
  }
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
