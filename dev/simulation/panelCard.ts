export interface PanelControl {
  /** Unique within the card. */
  label: string;
  type: 'button' | 'switch';
  /** The position of a switch. */
  isOn?: boolean;
  /** The illumination of a button. */
  tone?: 'program' | 'preview';
  runAction(): void;
}

/** One simulator's part of the panel. The bridge sends it as JSON, without `runAction`. */
export interface PanelCard {
  /** Unique within the panel. */
  title: string;
  group: 'Samples' | 'Switchers' | 'Lights' | 'Platforms';
  /** CSS colour of a light's lamp; `null` while it is dark. */
  lampColor?: string | null;
  statusLines: string[];
  controlRows: PanelControl[][];
  /** Shown with a copy button. */
  sampleValues: {label: string; value: string}[];
}

export interface SimulationPart {
  getPanelCards(): PanelCard[];
  /** Clears the simulators' timers. The host closes their sockets. */
  stopSimulation(): void;
}
