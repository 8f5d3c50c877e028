import { endpoint } from './endpoint.ts';

export const getDriverPage = endpoint({
  method: 'GET',
  path: '/u/{userId}',
  summary: 'The page behind a QR code; it shows only the username',
  access: 'public',
  download: 'text/html; charset=utf-8',
});

export const getAppleAssociation = endpoint({
  method: 'GET',
  path: '/.well-known/apple-app-site-association',
  summary: 'Lets iOS open share links in the app; 404 until APPLE_APP_ID is set',
  access: 'public',
  download: 'application/json',
});

export const getAndroidAssociation = endpoint({
  method: 'GET',
  path: '/.well-known/assetlinks.json',
  summary: 'Lets Android open share links in the app; 404 until ANDROID_CERT_SHA256 is set',
  access: 'public',
  download: 'application/json',
});
