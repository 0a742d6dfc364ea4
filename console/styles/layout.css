.brand {
  display: flex;
  align-items: center;
  gap: 10px;

  svg {
    flex: none;
    width: 34px;
  }

  .star {
    fill: var(--primary);
    stroke: var(--primary);
  }

  .book {
    fill: none;
    stroke: var(--onPrimary);
  }
}

.centered-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  padding: 20px;

  .dialog {
    width: 100%;
    max-width: 420px;
    padding: 24px;
    border-radius: 28px;
    box-shadow: 0 2px 8px var(--shadow);
  }
}

.workspace {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr);
  height: 100dvh;
}

.top-bar {
  display: flex;
  align-items: center;
  gap: 8px 16px;
  padding: 10px 16px;
  border-bottom: 1px solid var(--outlineVariant);

  .brand {
    width: 404px;
  }

  .tabs {
    flex: none;
    margin-inline-end: auto;
  }

  .account {
    flex: 1;
    overflow: hidden;
    text-align: end;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.panes {
  display: grid;
  grid-template: minmax(0, 1fr) / 420px 1fr;
}

.queue-pane {
  display: grid;
  grid-template-rows: auto minmax(0, 1fr) auto;
  border-inline-end: 1px solid var(--outlineVariant);
  background: var(--surface);
}

.queue-filters {
  display: grid;
  gap: 12px;
  padding: 16px;
  border-bottom: 1px solid var(--outlineVariant);
}

.rows,
.detail-pane {
  overflow-y: auto;
}

.rows {
  padding: 8px;
}

.row {
  display: grid;
  gap: 4px;
  padding: 12px;
  border-radius: 12px;
  outline-offset: -2px;

  &[aria-current='true'] {
    background: var(--primaryContainer);
    --onSurfaceVariant: var(--onPrimaryContainer);
  }
}

.row-title,
.row-text {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.row-title {
  font-size: 15px;
  font-weight: 600;
}

.row-text {
  font-size: 14px;
}

.row-title + .row-text {
  color: var(--onSurfaceVariant);
}

.pager {
  padding: 4px 8px;
  border-top: 1px solid var(--outlineVariant);
}

@media (width >= 900px) {
  .button.back {
    display: none;
  }
}

/* One pane at a time. */
@media (width < 900px) {
  .top-bar {
    flex-wrap: wrap;

    .brand {
      flex: 1;
    }

    .tabs {
      order: 1;
      width: 100%;
    }

    .filter {
      flex: 1;
      padding: 0;
    }

    .account,
    .badge {
      display: none;
    }
  }

  .panes {
    grid-template-columns: 1fr;
  }

  .panes[data-has-selection='true'] .queue-pane,
  .panes[data-has-selection='false'] .detail-pane {
    display: none;
  }

  .button.back {
    align-self: start;
    margin: -12px;
  }
}
