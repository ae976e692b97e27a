import { shortenHostTo, shortenName } from './shortNames';

describe('shortenHostTo', () => {
  it.each([
    ['forum.baby.example', 'forum.baby.example'],
    ['accounts.portal.eu-west.trailhead.example', '…trailhead.example'],
    ['accounts.self-service.eu.shop.co.uk', '…eu.shop.co.uk'],
    ['paypal.com.secure-sign-in-and-verification.example', '…secure-sign-in-and-verification.example'],
    ['a-very-long-project-name.github.io', 'a-very-long-project-name.github.io'],
    ['192.168.100.100:65000', '192.168.100.100:65000'],
  ])('shortens %s to %s at a maxLength of 20', (host, expected) => {
    expect(shortenHostTo(host, 20)).toBe(expected);
  });
});

describe('shortenName', () => {
  it.each([
    ['Bank of America', 'Bank of America'],
    ['The Amalgamated Society of Allotment Holders', 'The Amalgamated Society of A…'],
    ['accounts.customer-portal.trailhead.example', '…trailhead.example'],
  ])('shortens %s to %s', (displayName, expected) => {
    expect(shortenName({ displayName })).toBe(expected);
  });
});
