.button,
.filter,
.row {
  color: inherit;
  text-decoration: none;
  cursor: pointer;

  &:hover:not(:disabled) {
    box-shadow: inset 0 0 0 100px color-mix(in srgb, var(--ripple) 40%, transparent);
  }

  &:active:not(:disabled) {
    box-shadow: inset 0 0 0 100px var(--ripple);
  }
}

.button,
.filter {
  display: inline-flex;
  flex: none;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 44px;
  padding-inline: 20px;
  border: 1px solid transparent;
  border-radius: 22px;
  background: none;
  font:
    600 14px Inter,
    sans-serif;
}

.button {
  &.primary {
    background: var(--primary);
    color: var(--onPrimary);
  }

  &.tonal {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }

  &.outlined {
    border-color: var(--outlineVariant);
    background: var(--surface);
  }

  &.text {
    padding-inline: 12px;
    color: var(--primary);
  }

  &:disabled {
    cursor: default;
    opacity: 0.45;
  }
}

.filter {
  color: var(--onSurfaceVariant);

  .count {
    font-weight: 400;
  }

  &[aria-current='true'] {
    background: var(--primaryContainer);
    color: var(--onPrimaryContainer);
  }
}

.tabs,
.segments,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.segments {
  padding: 4px;
  border-radius: 14px;
  background: var(--surfaceVariant);

  .filter {
    flex: 1;
    padding: 0;
    border-radius: 10px;
  }

  [aria-current='true'] {
    background: var(--surface);
    color: var(--primary);
  }
}

.chips .filter {
  padding-inline: 12px;
  border-color: var(--outlineVariant);
  font-size: 13px;
}

@media (pointer: fine) {
  .queue-filters .filter {
    min-height: 34px;
  }
}

.field {
  display: grid;
  gap: 4px;

  label {
    color: var(--onSurfaceVariant);
    font-size: 14px;
    font-weight: 600;
  }

  input,
  textarea {
    min-height: 48px;
    padding: 10px 12px;
    border: 1px solid var(--outline);
    border-radius: 12px;
    outline-offset: -1px;
    background: var(--surface);
    color: inherit;
    font: inherit;
    resize: vertical;
  }

  [aria-invalid='true'] {
    border-color: var(--error);
    outline-color: var(--error);
  }
}
