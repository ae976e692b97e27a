import { AppState, Platform } from 'react-native';
import { createDeviceAppLifecycle } from './deviceAppLifecycle';

/** `windowFocus` is Android's `focus` event; every other value is a state of the `change` event. */
type NativeEvent = 'active' | 'inactive' | 'background' | 'windowFocus';

function subscribeOnPlatform(platform: 'ios' | 'android') {
  const handlers = new Map<string, (state: string) => void>();
  const events: string[] = [];
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((type, handler) => {
    handlers.set(type, handler);
    return { remove: () => handlers.delete(type) };
  });
  const unsubscribe = createDeviceAppLifecycle().subscribe((event) => events.push(event));
  const emitNativeEvents = (nativeEvents: NativeEvent[]) =>
    nativeEvents.forEach((event) => handlers.get(event === 'windowFocus' ? 'focus' : 'change')?.(event));
  return { events, emitNativeEvents, unsubscribe };
}

afterEach(() => jest.restoreAllMocks());

describe('createDeviceAppLifecycle', () => {
  it.each<['ios' | 'android', NativeEvent[], string[]]>([
    ['ios', ['inactive', 'background', 'inactive', 'active'], ['background', 'foreground', 'focus']],
    ['ios', ['inactive', 'active'], ['focus']],
    ['ios', ['background', 'inactive', 'background'], ['background']],
    ['android', ['background', 'active'], ['background', 'foreground']],
    ['android', ['background', 'active', 'windowFocus'], ['background', 'foreground', 'focus']],
  ])('on %s, maps %j to %j', (platform, nativeEvents, expectedEvents) => {
    const { events, emitNativeEvents } = subscribeOnPlatform(platform);

    emitNativeEvents(nativeEvents);

    expect(events).toEqual(expectedEvents);
  });

  it('emits nothing after unsubscribing', () => {
    const { events, emitNativeEvents, unsubscribe } = subscribeOnPlatform('android');

    unsubscribe();
    emitNativeEvents(['background', 'active', 'windowFocus']);

    expect(events).toEqual([]);
  });
});
