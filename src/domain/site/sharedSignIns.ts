export const SHARED_SIGN_INS: readonly string[] = [
  '=google.com accounts.google.com myaccount.google.com mail.google.com gmail.com app:com.google.android.gm',
  '=netflix.com app:com.netflix.mediaclient',
];
