import {CAPTURE_PAGES} from '../preview/capturePages';
import type {PanelCard} from './panelCard';

export const SAMPLE_DESTINATION_CARDS: PanelCard[] = [
  {
    title: 'Sample destination',
    group: 'Samples',
    statusLines: [],
    controlRows: [],
    sampleValues: [
      {label: 'Server URL', value: 'rtmp://ingest.example.test/live'},
      {label: 'Stream key', value: 'sample-key-7c3d'},
    ],
  },
  {
    title: 'Capture pages for a per-session destination',
    group: 'Platforms',
    statusLines: [],
    controlRows: [],
    sampleValues: Object.entries(CAPTURE_PAGES).map(([host, {title}]) => ({
      label: title,
      value: `https://${host}/`,
    })),
  },
];
