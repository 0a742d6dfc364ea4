.detail {
  max-width: 752px;
  margin-inline: auto;
  min-height: 100%;
  padding: 24px 16px;
}

.user-text {
  padding-bottom: 16px;
  border-bottom: 1px solid var(--outlineVariant);
}

.properties {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(max(130px, 30%), 1fr));
  gap: 12px 16px;
  font-size: 14px;
}

.question {
  align-self: end;
  max-width: 85%;
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--primaryContainer);
  color: var(--onPrimaryContainer);
}

.citation {
  color: var(--primary);
  font-weight: 600;
}

.source {
  --accent: var(--primary);
  --rule: var(--outlineVariant);
  display: grid;
  gap: 8px;
  padding: 12px 16px;
  border: 1px solid var(--rule);
  border-radius: 12px;
  background: var(--background);

  &.quran {
    --accent: var(--scripture);
    --rule: var(--scriptureOutline);
    background: var(--scriptureBackground);
  }

  &[data-is-reported='true'] {
    border-color: var(--error);
  }

  figcaption {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    gap: 8px;
    color: var(--accent);
    font-size: 14px;
    font-weight: 600;
  }

  code {
    margin-inline-start: auto;
    font-family: inherit;
  }

  p.scripture {
    padding-block: 6px;
    font:
      24px/2.3 'Amiri Quran',
      serif;
  }

  .translation {
    padding-top: 8px;
    border-top: 1px solid var(--rule);
    font-family: Lora, var(--scriptFonts), serif;
    font-size: 15px;
  }
}
