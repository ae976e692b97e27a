import { Linking } from 'react-native';
import { createDeviceUrlOpener } from './deviceUrlOpener';

const SITE_URL = 'https://shop.example/account';

describe('openUrl', () => {
  it('passes the URL to the system', async () => {
    await createDeviceUrlOpener().openUrl(SITE_URL);

    expect(Linking.openURL).toHaveBeenCalledWith(SITE_URL);
  });

  it('resolves to true when an app accepts the URL', async () => {
    expect(await createDeviceUrlOpener().openUrl(SITE_URL)).toBe(true);
  });

  it('resolves to false when no app accepts the URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found to handle Intent'));

    expect(await createDeviceUrlOpener().openUrl(SITE_URL)).toBe(false);
  });
});
