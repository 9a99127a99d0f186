input,
select,
textarea,
button {
  font: inherit;
  accent-color: var(--primary);
}

button {
  background: none;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  font-weight: 600;
  cursor: pointer;
  &:hover {
    text-decoration: none;
    opacity: 0.9;
  }
  &.filled {
    color: var(--on-primary);
    background: var(--primary);
    outline-color: var(--primary);
  }
  &.outline {
    color: var(--text);
    background: var(--surface);
    border: 1px solid var(--border-control);
  }
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field label,
legend {
  font-weight: 600;
}

.field :is(input, select, textarea),
.search input {
  min-height: 44px;
  padding: 10px 12px;
  border: 1px solid var(--border-strong);
  border-radius: 10px;
  color: inherit;
  background: var(--surface);
  outline-color: var(--primary);
  outline-offset: -1px;
  resize: vertical;
  &[aria-invalid] {
    border: 2px solid var(--danger);
  }
}

.search input {
  flex: 0 1 360px;
  min-width: 0;
}

.field-error {
  margin-top: -6px;
  color: var(--danger);
}

fieldset {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(190px, 1fr));
  padding: 0;
  border: 0;
}

.choice {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 44px;
  input {
    flex: none;
    width: 18px;
    height: 18px;
  }
}

.notice {
  padding: 12px 16px;
  border-radius: 10px;
}

.pill {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 6px;
  font-size: 12px;
  font-weight: 600;
}

summary {
  font-weight: 600;
  cursor: pointer;
}
