import { AppState, Platform } from 'react-native';

type State = 'active' | 'inactive' | 'background';

const listeners = new Set<{ type: string; handler: (state: State) => void }>();
let isOnScreen = true;
let hasWindowFocus = true;

function emitEvent(eventType: 'change' | 'focus'): void {
  const state = AppState.currentState as State;
  [...listeners].filter(({ type }) => type === eventType).forEach(({ handler }) => handler(state));
}

function changeState(state: State): void {
  AppState.currentState = state;
  emitEvent('change');
}

/** Follows `AppStateModule.kt` and `RCTAppState.mm`. */
export const nativeAppState = {
  isOnScreen: () => isOnScreen,
  hasWindowFocus: () => hasWindowFocus,

  /** Starts a process, which has no listener yet, in `state`. */
  startProcess(state: State = 'active') {
    listeners.clear();
    AppState.currentState = state;
    isOnScreen = hasWindowFocus = state === 'active';
    jest.mocked(AppState.addEventListener).mockImplementation((type, handler) => {
      const listener = { type, handler };
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  },

  /** The app has left the screen, but the event has not reached JavaScript. */
  leaveScreen() {
    isOnScreen = hasWindowFocus = false;
  },

  leaveApp() {
    nativeAppState.leaveScreen();
    if (Platform.OS === 'ios') changeState('inactive');
    changeState('background');
  },

  /** Android resumes the activity before its window gains focus. */
  resumeApp() {
    isOnScreen = true;
    changeState('active');
  },

  gainWindowFocus() {
    hasWindowFocus = true;
    if (Platform.OS === 'android') emitEvent('focus');
  },
};
