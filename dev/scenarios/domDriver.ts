import { configure, fireEvent, getDefaultNormalizer, screen, waitFor, within } from '@testing-library/dom';
import type { FakeAdapters } from '../../test/fakes/createFakeDevice';
import { fetchSampleExport } from './sampleVault';
import type { ControlQuery, Driver } from './scenario';

const POINTER_INTERVAL_MS = 20;
const SWIPE_OFFSETS = [20, 50, 90, 130, 170];

// The default error serializes the document on every failed attempt of a wait.
configure({ asyncUtilTimeout: 20_000, getElementError: (message) => new Error(message ?? undefined) });

/** Covered screens and inactive tabs stay in the document. */
const HIDDEN_SELECTOR = 'script, style, #preview-panel *, [aria-hidden="true"] *';

/** Removes the zero-width spaces at which a long host wraps. */
function removeLineBreaks(text: string): string {
  return text.replaceAll('\u200b', '');
}

/** A control below an open sheet cannot be tapped. */
function getTopLayer(): HTMLElement {
  return [...document.querySelectorAll<HTMLElement>('[aria-modal="true"]')].at(-1) ?? document.body;
}

/** Returns the last match. */
function findControl(...[role, name]: ControlQuery): Promise<HTMLElement> {
  return waitFor(() => {
    // Testing Library's own test for hidden elements computes the style of every ancestor, which is slow.
    const control = within(getTopLayer())
      .queryAllByRole(role, {
        hidden: true,
        name:
          typeof name === 'string'
            ? (accessibleName) => removeLineBreaks(accessibleName).startsWith(name)
            : name,
      })
      .findLast((element) => !element.matches(HIDDEN_SELECTOR));
    if (!control) throw new Error(`No ${role} has a name that matches "${name}"`);
    if (control.ariaDisabled === 'true') throw new Error(`The ${role} "${name}" is disabled`);
    return control;
  });
}

async function findText(text: string | RegExp): Promise<HTMLElement | undefined> {
  const normalizer = (content: string): string => getDefaultNormalizer()(removeLineBreaks(content));
  return (await screen.findAllByText(text, { ignore: HIDDEN_SELECTOR, normalizer })).at(0);
}

/** Resolves once a layout transition has stopped moving `element`. */
async function waitUntilPositionStable(element: HTMLElement): Promise<void> {
  const { y } = element.getBoundingClientRect();
  await new Promise((resolve) => setTimeout(resolve, 3 * POINTER_INTERVAL_MS));
  if (element.getBoundingClientRect().y !== y) await waitUntilPositionStable(element);
}

/** Presses at the centre of `element`, moves left by each of `offsets`, and releases. */
async function dragPointer(element: HTMLElement, offsets: readonly number[]): Promise<void> {
  await waitUntilPositionStable(element);
  const { x, y, width, height } = element.getBoundingClientRect();
  async function dispatchPointerEvent(type: string, offset: number): Promise<void> {
    const position = { clientX: x + width / 2 - offset, clientY: y + height / 2 };
    const buttons = type === 'pointerup' ? 0 : 1;
    element.dispatchEvent(
      new PointerEvent(type, {
        ...position,
        buttons,
        bubbles: true,
        pointerId: 1,
        pointerType: 'mouse',
        isPrimary: true,
      }),
    );
    await new Promise((resolve) => setTimeout(resolve, POINTER_INTERVAL_MS));
  }
  await dispatchPointerEvent('pointerdown', 0);
  for (const offset of offsets) await dispatchPointerEvent('pointermove', offset);
  await dispatchPointerEvent('pointerup', offsets.at(-1) ?? 0);
}

async function pressControl(...query: ControlQuery): Promise<void> {
  (await findControl(...query)).click();
}

export function createDomDriver({ filePicker }: FakeAdapters): Driver {
  return {
    pressControl,
    pressButton: (name) => pressControl('button', name),
    typeText: async (label, value) =>
      void fireEvent.change(await findControl('textbox', label), { target: { value } }),
    async swipeRow(name) {
      const row = await findControl('button', name);
      row.scrollIntoView({ block: 'center' });
      await dragPointer(row, SWIPE_OFFSETS);
    },
    waitForText: async (text) => void (await findText(text)),
    scrollToText: async (text) => (await findText(text))?.scrollIntoView({ block: 'center' }),
    async selectFile({ content, ...file }) {
      filePicker.setNextFile({ ...file, content: content ?? (await fetchSampleExport(file.name)) });
    },
  };
}
