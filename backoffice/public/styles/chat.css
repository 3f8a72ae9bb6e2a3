.chat {
  display: grid;
  grid-template-columns: minmax(200px, 30%) minmax(0, 1fr);
  height: max(480px, 100vh - 152px);
}

.inbox {
  overflow-y: auto;
  border-right: 1px solid var(--border);

  > p {
    padding: 20px;
  }

  > a {
    display: grid;
    grid-template-columns: minmax(0, 1fr);
    gap: 3px;
    padding: 14px 16px;
    border-bottom: 1px solid var(--border);
    color: inherit;
    font-weight: 400;
    text-decoration: none;
    outline-offset: -2px;
  }

  > a:hover {
    background: var(--background);
  }

  > a[aria-current='true'] {
    background: var(--selected);
    box-shadow: inset 3px 0 var(--green);
  }
}

.excerpt {
  overflow: hidden;
  font-size: 0.875rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.thread {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.thread-heading {
  padding: 14px 20px;
  border-bottom: 1px solid var(--border);
}

/* column-reverse keeps the scroll position at the newest message. */
.message-scroller {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  background: var(--background);
  outline-offset: -2px;
}

.messages {
  display: grid;
  gap: 14px;
  padding: 20px;

  li {
    display: grid;
    justify-items: start;
    gap: 4px;
  }

  a {
    font-size: 0.8125rem;
  }

  .outgoing {
    justify-items: end;
  }
}

.bubble {
  max-width: 75%;
  padding: 10px 14px;
  border: 1px solid var(--border);
  border-radius: 16px 16px 16px 4px;
  background: var(--surface);
  white-space: pre-wrap;
  overflow-wrap: anywhere;

  .outgoing & {
    border-color: var(--green);
    border-radius: 16px 16px 4px;
    background: var(--green);
    color: white;
  }
}

.reply {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 12px;
  padding: 14px 20px 20px;
  border-top: 1px solid var(--border);
}

@media (max-width: 800px) {
  .chat {
    display: block;
    height: auto;
  }

  .inbox {
    max-height: 40vh;
    border-right: 0;
  }
}
