import type {PanelCard} from './panelCard';

export const SAMPLE_DESTINATION_CARD: PanelCard = {
  title: 'Custom destinations',
  group: 'Platforms',
  statusLines: [],
  controlRows: [],
  sampleValues: [
    {label: 'Server URL', value: 'rtmp://ingest.example.test/live'},
    {label: 'Stream key', value: 'sample-key-7c3d'},
  ],
};
