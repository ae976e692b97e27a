import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DOUBLE_TAP_INTERVAL_MS } from './tapGuard';
import { TapGuardOverlay } from './TapGuardOverlay';
import { Touchable } from './Touchable';

const POSITION = { pageX: 180, pageY: 700 };

const queryOverlay = () => screen.queryByTestId('tap-guard-overlay');
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

function tapElement(element, position = POSITION) {
  return fireEvent.press(element, { nativeEvent: { ...position, timestamp: Date.now() } });
}

/** Returns the overlay's `onPress`. */
async function renderAndTapButton(buttonProps = {}, position = POSITION) {
  const onPress = jest.fn();
  await render(
    <>
      <Touchable onPress={() => undefined} {...buttonProps} />
      <TapGuardOverlay onPress={onPress} />
    </>,
  );
  await tapElement(screen.getByRole('button'), position);
  return onPress;
}

beforeAll(() => jest.useFakeTimers());
afterEach(() => advanceTime(DOUBLE_TAP_INTERVAL_MS));

it('absorbs the second tap of a double tap', async () => {
  const onPress = await renderAndTapButton();
  await advanceTime(600);

  await tapElement(queryOverlay());

  expect(onPress).not.toHaveBeenCalled();
});

it('reports a quick tap at another position', async () => {
  const onPress = await renderAndTapButton();

  await tapElement(queryOverlay(), { pageX: 180, pageY: 600 });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is removed when the interval ends', async () => {
  await renderAndTapButton();

  await advanceTime(DOUBLE_TAP_INTERVAL_MS);

  expect(queryOverlay()).toBeNull();
});

it('is absent after a tap on a repeatable control', async () => {
  await renderAndTapButton({ isRepeatable: true });

  expect(queryOverlay()).toBeNull();
});

it('is absent after an activation with no position', async () => {
  await renderAndTapButton({}, { pageX: 0, pageY: 0 });

  expect(queryOverlay()).toBeNull();
});
