import { fireEvent, render, screen } from '@testing-library/react-native';
import { Touchable } from './Touchable';

const POSITION = { pageX: 180, pageY: 700 };

/** The guard outlives a test, so each test's taps start long after those of the previous one. */
let startTime = 0;

beforeEach(() => {
  startTime += 10_000;
});

async function renderControls(firstProps = {}, secondProps = firstProps) {
  const pressedLabels: string[] = [];
  await render(
    <>
      <Touchable aria-label="first" onPress={() => pressedLabels.push('first')} {...firstProps} />
      <Touchable aria-label="second" onPress={() => pressedLabels.push('second')} {...secondProps} />
    </>,
  );
  return pressedLabels;
}

function tapControl(label: string, elapsedMs: number, position = POSITION) {
  const nativeEvent = { ...position, timestamp: startTime + elapsedMs };
  return fireEvent.press(screen.getByLabelText(label), { nativeEvent });
}

/** Calls the host view's handler, as the platform does for an event that is not a touch. */
function dispatchEvent(label: string, handlerName: string, event?: object) {
  screen.getByLabelText(label).props[handlerName]?.(event);
}

it.each([200, 600])('ignores a tap at the same position %i ms later, on any control', async (elapsedMs) => {
  const pressedLabels = await renderControls();

  await tapControl('first', 0);
  await tapControl('second', elapsedMs, { pageX: 190, pageY: 708 });

  expect(pressedLabels).toEqual(['first']);
});

it('accepts a tap 1,000 ms after the first, despite a rejected tap in between', async () => {
  const pressedLabels = await renderControls();

  await tapControl('first', 0);
  await tapControl('first', 600);
  await tapControl('first', 1_000);

  expect(pressedLabels).toEqual(['first', 'first']);
});

it('accepts a quick tap on the adjacent control', async () => {
  const pressedLabels = await renderControls();

  await tapControl('first', 0);
  await tapControl('second', 150, { pageX: 180, pageY: 744 });

  expect(pressedLabels).toEqual(['first', 'second']);
});

it('accepts every tap on a repeatable control', async () => {
  const pressedLabels = await renderControls({ isRepeatable: true });

  await tapControl('first', 0);
  await tapControl('first', 150);

  expect(pressedLabels).toEqual(['first', 'first']);
});

it.each([
  ['first', { isRepeatable: true }, {}],
  ['second', {}, { isRepeatable: true }],
])('ignores the second tap when only the %s control is repeatable', async (_, firstProps, secondProps) => {
  const pressedLabels = await renderControls(firstProps, secondProps);

  await tapControl('first', 0);
  await tapControl('second', 300);

  expect(pressedLabels).toEqual(['first']);
});

it.each([
  ['TalkBack', 'onClick', { nativeEvent: {} }],
  ['VoiceOver', 'onAccessibilityTap', undefined],
])('accepts every activation by %s, also on a swipeable row', async (_, handlerName, event) => {
  const pressedLabels = await renderControls({ isSwipeable: true });

  dispatchEvent('first', handlerName, event);
  dispatchEvent('first', handlerName, event);

  expect(pressedLabels).toEqual(['first', 'first']);
});

it('ignores VoiceOver on a disabled control', async () => {
  const pressedLabels = await renderControls({ isDisabled: true });

  dispatchEvent('first', 'onAccessibilityTap');

  expect(pressedLabels).toEqual([]);
});

it.each([
  [4, ['first']],
  [60, []],
])('treats a drag of %i points on a swipeable row as the presses %j', async (distance, expectedLabels) => {
  const pressedLabels = await renderControls({ isSwipeable: true });

  await fireEvent(screen.getByLabelText('first'), 'pressIn', { nativeEvent: POSITION });
  await tapControl('first', 200, { ...POSITION, pageX: POSITION.pageX - distance });

  expect(pressedLabels).toEqual(expectedLabels);
});
