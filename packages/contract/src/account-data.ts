import { endpoint } from './endpoint.ts';

export const exportMyData = endpoint({
  method: 'GET',
  path: '/me/export',
  summary: 'What is stored about me: a ZIP of data.json and my photos',
  access: 'account',
  download: 'application/zip',
});

export const deleteMe = endpoint({
  method: 'DELETE',
  path: '/me',
  summary: 'Delete my account, at once and for good',
  access: 'account',
});
