import { Dimensions, type TextProps } from 'react-native';

/** The elements that react-native-web renders for `Text`, nested `Text` and `TextInput`. */
const TEXT_SELECTOR = ':is([dir="auto"], [dir="auto"] span, input, textarea):not(#preview-panel *)';

const SCALED_TEXT_RULES = `
  [data-font-size] { font-size: attr(data-font-size px) !important }
  [data-line-height] { line-height: attr(data-line-height px) !important }`;

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web does not pass the two scaling props to the DOM, so they are read from React's tree. */
function findMaxFontScale(fiber: Fiber | null): number {
  if (!fiber) return Infinity;
  if (fiber.memoizedProps?.allowFontScaling === false) return 1;
  return fiber.memoizedProps?.maxFontSizeMultiplier ?? findMaxFontScale(fiber.return);
}

function getFiber(element: HTMLElement): Fiber | null {
  return Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'))?.[1] ?? null;
}

function scaleTextElements(fontScale: number): void {
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  for (const { dataset } of elements) {
    delete dataset.fontSize;
    delete dataset.lineHeight;
  }
  // Every size is read before any is written, because nested text inherits its parent's.
  const unscaledSizes = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of unscaledSizes) {
    const scale = Math.min(fontScale, findMaxFontScale(getFiber(element)));
    element.dataset.fontSize = String(parseFloat(fontSize) * scale);
    if (lineHeight !== 'normal') element.dataset.lineHeight = String(parseFloat(lineHeight) * scale);
  }
}

/** Scales text as a phone's text size setting does, which react-native-web lacks. Call it before mounting. */
export function emulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => void Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  document.head.append(Object.assign(document.createElement('style'), { textContent: SCALED_TEXT_RULES }));
  new MutationObserver(() => scaleTextElements(fontScale)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}
