import {CAPTURE_PAGES} from '../preview/capturePages';
import type {PanelCard} from './panelCard';

export const SAMPLE_DESTINATION_CARD: PanelCard = {
  title: 'Custom destinations',
  group: 'Platforms',
  statusLines: [],
  controlRows: [],
  sampleValues: [
    {label: 'Server URL', value: 'rtmp://ingest.example.test/live'},
    {label: 'Stream key', value: 'sample-key-7c3d'},
    ...Object.entries(CAPTURE_PAGES).map(([host, {title}]) => ({
      label: `Capture page: ${title}`,
      value: `https://${host}/`,
    })),
  ],
};
