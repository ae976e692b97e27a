import { impactAsync, notificationAsync } from 'expo-haptics';
import { createDeviceHaptics } from './deviceHaptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));

describe('createDeviceHaptics', () => {
  it('plays a light impact', () => {
    createDeviceHaptics().playLightImpact();

    expect(impactAsync).toHaveBeenCalledWith('light');
  });

  it('plays a success notification', () => {
    createDeviceHaptics().playSuccess();

    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('attaches a rejection handler to the effect', () => {
    const then = jest.fn();
    jest.mocked(impactAsync).mockReturnValue(Object.assign(Promise.resolve(), { then }));

    createDeviceHaptics().playLightImpact();

    expect(then).toHaveBeenCalledWith(expect.any(Function), expect.any(Function));
  });
});
