.container {
  margin-inline: auto;
  max-width: 1120px;
  padding-inline: 20px;
}
main.container {
  padding-block: 24px 48px;
}
.stack {
  align-content: start;
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
}
.inline {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}
.columns {
  align-items: start;
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
}

.site-header {
  background: var(--header-gradient);
  border-bottom: 3px solid var(--accent);
  color: var(--surface);
}
.site-header .secondary {
  color: var(--text-secondary-on-dark);
}
.top-bar {
  align-items: center;
  display: flex;
  gap: 4px 24px;
  justify-content: space-between;
  padding-top: 12px;
}
.brand {
  align-items: center;
  color: var(--accent-on-dark);
  display: flex;
  font-weight: 600;
  gap: 8px;
  min-height: 44px;
  text-decoration: none;
}
.logo {
  color: var(--surface);
  flex: none;
  width: 28px;
}
.account {
  align-items: center;
  display: flex;
  flex: none;
}
.account-email {
  max-width: 200px;
  overflow: hidden;
  padding-right: 8px;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.header-link,
.navigation a,
.tabs a {
  align-items: center;
  background: none;
  border: 0;
  border-radius: 10px;
  color: var(--text-secondary-on-dark);
  cursor: pointer;
  display: flex;
  font-size: 0.875rem;
  font-weight: 600;
  gap: 6px;
  justify-content: center;
  min-height: 44px;
  min-width: 44px;
  padding-inline: 8px;
  text-decoration: none;
  white-space: nowrap;
}
:is(.header-link, .navigation a, .tabs a):is(:hover, :active) {
  background: var(--surface-on-dark);
}
.title-bar {
  align-items: center;
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  padding-block: 20px 24px;
}
.title-group {
  align-items: center;
  display: flex;
  flex: 1 1 auto;
  gap: 4px;
  min-height: 44px;
}
.title-group .header-link {
  color: inherit;
  font-size: 1.25rem;
  margin-left: -12px;
}
.tabs {
  background: var(--surface-on-dark);
  border-radius: var(--control-radius);
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  margin-block: -4px 16px;
  padding: 4px;
}
.tabs a[aria-current='true'] {
  background: var(--surface);
  color: var(--primary);
}

@media (width <= 640px) {
  .tabs {
    grid-template-columns: repeat(3, 1fr);
  }
}

@media (width > 960px) {
  .navigation {
    display: flex;
    gap: 4px;
  }
  .navigation a {
    padding-inline: 12px;
  }
  .navigation a[aria-current='true'] {
    background: var(--surface-on-dark);
    color: var(--accent-on-dark);
  }
}

@media (width <= 960px) {
  html {
    scroll-padding-bottom: 96px;
  }
  main.container {
    padding-block: 16px 104px;
  }
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
  .title-bar {
    padding-block: 8px 20px;
  }
  .account-email {
    display: none;
  }
  .navigation {
    background: var(--primary-dark);
    display: flex;
    inset: auto 0 0;
    position: fixed;
    z-index: 1;
  }
  .navigation a {
    border-radius: 0;
    border-top: 3px solid transparent;
    flex: 1;
    flex-direction: column;
    font-size: 0.8125rem;
    gap: 2px;
    padding: 8px 0 12px;
  }
  .navigation .icon {
    font-size: 1.125rem;
  }
  .navigation a[aria-current='true'] {
    border-color: var(--accent);
    color: var(--accent-on-dark);
  }
}

.narrow {
  margin-inline: auto;
  max-width: 480px;
}
.hero {
  padding-block: 56px 48px;
}
.hero h1 {
  font-size: 2rem;
}
.hero em {
  color: var(--accent-on-dark);
  display: block;
  font-style: normal;
}
