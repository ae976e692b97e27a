/**
 * Also reports the observed elements that have moved vertically, as `onLayout` does on a phone.
 *
 * React Native for Web derives `onLayout` from `ResizeObserver`, which ignores a move. After a list's header
 * grows, its rows would have stale offsets, and `FlatList`, finding no row at its window's end, would mount all.
 */
export class LayoutObserver extends ResizeObserver {
  private readonly offsetByElement: Map<HTMLElement, number | null>;

  constructor(callback: ResizeObserverCallback) {
    const offsetByElement = new Map<HTMLElement, number | null>();
    super((entries, observer) => {
      const resizedElements = new Set(entries.map(({ target }) => target));
      const movedEntries: ResizeObserverEntry[] = [];
      for (const [target, previousOffset] of offsetByElement) {
        if (target.offsetTop === previousOffset) continue;
        offsetByElement.set(target, target.offsetTop);
        if (!resizedElements.has(target)) movedEntries.push(createEntry(target));
      }
      callback([...entries, ...movedEntries], observer);
    });
    this.offsetByElement = offsetByElement;
  }

  override observe(target: Element, options?: ResizeObserverOptions): void {
    if (target instanceof HTMLElement) this.offsetByElement.set(target, null);
    super.observe(target, options);
  }

  override unobserve(target: Element): void {
    if (target instanceof HTMLElement) this.offsetByElement.delete(target);
    super.unobserve(target);
  }

  override disconnect(): void {
    this.offsetByElement.clear();
    super.disconnect();
  }
}

function createEntry(target: HTMLElement): ResizeObserverEntry {
  const contentRect = new DOMRectReadOnly(0, 0, target.clientWidth, target.clientHeight);
  return { target, contentRect, borderBoxSize: [], contentBoxSize: [], devicePixelContentBoxSize: [] };
}
