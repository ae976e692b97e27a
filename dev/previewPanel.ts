const WIDE_WINDOW_QUERY = '(min-width: 800px)';

export function renderPreviewPanel(scenarioNames: readonly string[]): void {
  document
    .querySelector('#preview-panel details')
    ?.toggleAttribute('open', matchMedia(WIDE_WINDOW_QUERY).matches);
  const listItems = scenarioNames.map((name) => {
    const listItem = document.createElement('li');
    listItem.append(
      Object.assign(document.createElement('a'), { href: `/?scenario=${name}`, textContent: name }),
    );
    return listItem;
  });
  document.querySelector('#scenario-list')?.replaceChildren(...listItems);
}

export function showOpenedUrl(url: string): void {
  document.querySelector('#opened-url')?.replaceChildren(url);
}
