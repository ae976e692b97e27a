import { shortenHost } from './shortenHost';

describe('shortenHost', () => {
  it.each([
    ['login.shop.example', 'login.shop.example'],
    ['paypal.com.secure-account-verification.shop.co.uk', '…shop.co.uk'],
    ['secure.customer-self-service.eu-west.shop.example:8443', '…eu-west.shop.example:8443'],
    [
      'my.amalgamated-society-of-allotment-holders.example',
      '…amalgamated-society-of-allotment-holders.example',
    ],
    ['amalgamated-society-of-allotment-holders.example', 'amalgamated-society-of-allotment-holders.example'],
  ])('turns %s into %s', (host, expectedText) => {
    expect(shortenHost(host)).toBe(expectedText);
  });
});
