import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { createDeviceSplashScreen } from './deviceSplashScreen';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('createDeviceSplashScreen', () => {
  it('prevents the automatic hide', () => {
    createDeviceSplashScreen();

    expect(preventAutoHideAsync).toHaveBeenCalledTimes(1);
  });

  it('hides the splash screen on request', () => {
    createDeviceSplashScreen().hide();

    expect(hide).toHaveBeenCalledTimes(1);
  });
});
