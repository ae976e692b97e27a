import { buildCredential, buildSavedLogin } from '../../../test/fixtures/buildCredential';
import { findChangeSite } from './changeSite';

const APP_URL = 'android://c2ln@com.riverside.android/';

function findSiteForUrls(...urls: string[]) {
  return findChangeSite(buildCredential({ savedLogins: urls.map((url) => buildSavedLogin({ url })) }));
}

describe('findChangeSite', () => {
  it('prefers the change-password page of the catalogue, with its own host', () => {
    expect(findSiteForUrls('https://accounts.google.com/signin')).toEqual({
      kind: 'web',
      host: 'myaccount.google.com',
      openUrl: 'https://myaccount.google.com/signinoptions/password',
    });
  });

  it.each([
    'https://shop.example/login',
    'https://shop.example/cartography/login',
    'https://shop.example/joint-account',
    'https://checkout.shop.example/account',
    'http://shop.example:8080/admin?lang=en',
    'https://google.com.shop.example/',
  ])('retains %s', (url) => {
    expect(findSiteForUrls(url)).toMatchObject({ openUrl: url });
  });

  it.each([
    '/register',
    '/de/registrieren',
    '/users/sign_up',
    '/SignUp.aspx',
    '/account/create',
    '/checkout/step-2',
    '/password/reset/8f3a91',
    '/resetpassword?token=8f3a91',
    '/ForgotPassword',
    '/wp-login.php?action=logout',
    '/#/sign-out',
    '?page=logoff',
  ])('reduces the resource %s to the origin', (resource) => {
    expect(findSiteForUrls(`https://www.shop.example:8443${resource}`)).toMatchObject({
      openUrl: 'https://www.shop.example:8443/',
    });
  });

  it('prefers a website to an app that is saved first', () => {
    expect(findSiteForUrls(APP_URL, 'https://riverside.example/')).toMatchObject({
      host: 'riverside.example',
    });
  });

  it('uses the edited URL', () => {
    const edit = { name: 'Shop', url: 'https://new.example/', host: 'new.example', username: 'sam' };

    expect(findChangeSite(buildCredential({ edit }))).toMatchObject({ openUrl: 'https://new.example/' });
  });

  it.each([
    [APP_URL, 'app'],
    ['', 'other'],
    ['javascript:alert(1)', 'other'],
    ['ftp://files.example/', 'other'],
  ])('gives no URL for "%s"', (url, expectedKind) => {
    expect(findSiteForUrls(url).kind).toBe(expectedKind);
  });
});
