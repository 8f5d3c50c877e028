import { testDrives } from './support/drives.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();

const [STIGBERGET, KLIPPAN, ERIKSBERG] = [
  [57.6995, 11.945],
  [57.689, 11.908],
  [57.7035, 11.915],
];
const [LINDHOLMEN, RAMBERGET] = [
  [57.7065, 11.9385],
  [57.7143, 11.9345],
];
const [JARNTORGET, DOMKYRKAN, AVENYN, LINNE] = [
  [57.6995, 11.953],
  [57.7035, 11.9655],
  [57.6975, 11.979],
  [57.6905, 11.9705],
];

testDrives(server, {
  'Gothenburg, a loop over both bridges': [
    STIGBERGET,
    KLIPPAN,
    ERIKSBERG,
    [57.7115, 11.972],
    STIGBERGET,
  ],
  'Gothenburg, out and back': [LINDHOLMEN, RAMBERGET, LINDHOLMEN],
  'Gothenburg, a figure of eight': [JARNTORGET, AVENYN, DOMKYRKAN, LINNE, JARNTORGET],
  'Gothenburg, two laps': [JARNTORGET, DOMKYRKAN, LINNE, JARNTORGET, DOMKYRKAN, LINNE, JARNTORGET],
});
