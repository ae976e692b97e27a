export const CHANGE_PASSWORD_URLS: Readonly<Record<string, string>> = {
  'google.com': 'https://myaccount.google.com/signinoptions/password',
  'netflix.com': 'https://www.netflix.com/password',
  'paypal.com': 'https://www.paypal.com/myaccount/security/password/change',
};
