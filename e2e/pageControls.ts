import type { Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

/** A double tap on a text field selects a word, and one on a slider sets the same value twice. */
const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role="${role}"]`)
  .join();

/** The labels of the controls that are meant to accept every tap of a quick series. */
const REPEATABLE_LABEL_PATTERN = /^(Increase |Decrease |Regenerate$)/;

/** Runs in the page. Returns the enabled controls of the top sheet, or else of the top screen. */
function listControls([controlSelector, repeatablePattern]: readonly [string, RegExp]) {
  const topLayer = [...document.querySelectorAll('#root, [aria-modal="true"]')].at(-1)!;
  return (
    [...topLayer.querySelectorAll<HTMLElement>(controlSelector)]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .filter((element) => element.ariaDisabled !== 'true')
      // The number of mounted rows below the screen varies, and they repeat the visible ones.
      .filter(
        (element) =>
          !element.matches('[data-testid$="-row"]') || element.getBoundingClientRect().top < innerHeight,
      )
      .map((element) => ({ element, label: element.ariaLabel ?? element.innerText }))
      .filter(({ label }) => !repeatablePattern.test(label))
  );
}

const findControls = (page: Page) =>
  page.evaluateHandle(listControls, [CONTROL_SELECTOR, REPEATABLE_LABEL_PATTERN] as const);

export async function listControlLabels(page: Page): Promise<string[]> {
  const controls = await findControls(page);
  const labels = await controls.evaluate((controls) => controls.map(({ label }) => label));
  await controls.dispose();
  return labels;
}

/** Returns the centre of the control at `index` of `listControlLabels`. Scrolls only if it is covered. */
export async function revealControl(page: Page, index: number): Promise<Point> {
  const controls = await findControls(page);
  const point = await controls.evaluate((controls, index) => {
    const { element, label } = controls[index];
    function findUncoveredCentre() {
      const { left, top, width, height } = element.getBoundingClientRect();
      const centre = { x: left + width / 2, y: top + height / 2 };
      return element.contains(document.elementFromPoint(centre.x, centre.y)) ? centre : null;
    }
    if (!findUncoveredCentre()) element.scrollIntoView({ block: 'center', inline: 'center' });
    const centre = findUncoveredCentre();
    if (!centre) throw new Error(`The control "${label}" is covered at its centre`);
    return centre;
  }, index);
  await controls.dispose();
  return point;
}

/** Returns what the page shows and what the app has done to the device. */
export function readAppState(page: Page) {
  return page.evaluate(() => ({
    ...scenarioControls.readDeviceEffects(),
    text: document.body.innerText,
    controlStates: [...document.querySelectorAll('[role]')]
      .map((element) =>
        [element.ariaChecked, element.ariaSelected, element.ariaExpanded, element.ariaValueNow].join(''),
      )
      .join(),
    focusedField: document.querySelector(':is(input, textarea):focus')?.ariaLabel,
  }));
}
