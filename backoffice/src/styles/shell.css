.shell {
  display: grid;
  grid-template-columns: 15rem minmax(0, 1fr);
  min-height: 100dvh;
}

.page {
  container-type: inline-size;
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: 100%;
  max-width: 80rem;
  margin: 0 auto;
  padding: clamp(var(--space-md), 3vw, var(--space-xl));

  > header {
    margin-bottom: var(--space-sm);
  }
}

.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  height: 100dvh;
  padding: var(--space-xl) var(--row-gap) var(--space-md);
  overflow-y: auto;
  border-right: var(--rule);
  background: var(--card);

  nav {
    display: flex;
    flex: 1;
    flex-direction: column;
    gap: var(--space-xs);
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: var(--row-gap);
  padding: 0 var(--row-gap);
  line-height: 1.25;

  strong {
    font-size: 1.25rem;
    font-weight: 900;
  }
}

.nav-item {
  position: relative;
  display: flex;
  align-items: center;
  gap: var(--row-gap);
  width: 100%;
  min-height: var(--target-size);
  padding: 0 var(--row-gap);
  border-radius: var(--radius-control);
  color: var(--muted);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    background: var(--divider);
    color: var(--text);
  }

  &[aria-current] {
    background: var(--accentFill);
    color: var(--onAccent);
  }
}

.nav-count {
  margin-left: auto;
  padding: 1px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--accentTint);
  box-shadow: 0 0 0 1px var(--accentFill);
  color: var(--accent);
  font-size: 0.75rem;
  font-weight: 700;
}

.account .caption {
  padding: var(--space-md) var(--row-gap) var(--space-xs);
  border-top: var(--rule);
}

.sign-in {
  display: flex;
  flex-direction: column;
  justify-content: center;
  gap: var(--space-lg);
  max-width: 28rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: var(--space-md);

  header {
    text-align: center;
  }
}

/* Tablet: the sidebar is a rail of icons. */
@media (width < 72rem) {
  .shell {
    grid-template-columns: 7rem minmax(0, 1fr);
  }

  .sidebar {
    padding-inline: var(--space-sm);
  }

  .brand {
    justify-content: center;
  }

  .brand div,
  .account .caption {
    display: none;
  }

  .nav-item {
    flex-direction: column;
    gap: var(--space-xs);
    padding: 10px var(--space-xs);
    font-size: 0.75rem;
  }

  .nav-count {
    position: absolute;
    top: var(--space-xs);
    left: calc(50% + var(--row-gap));
  }
}

/* Phone: the same items are a grid above the page. */
@media (width < 40rem) {
  .shell {
    display: block;
  }

  .sidebar {
    position: static;
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    gap: var(--space-xs);
    height: auto;
    padding: var(--space-sm);
    border-right: 0;
    border-bottom: var(--rule);

    nav {
      display: contents;
    }
  }

  .brand {
    display: none;
  }
}
