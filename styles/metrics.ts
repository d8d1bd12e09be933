export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24};

export const RADIUS = {control: 6, panel: 8, round: 999};

export const SIZES = {
  touchTarget: 48,
  tabBar: 56,
  /** Go Live, Cut and Auto. */
  primaryTarget: 80,
  maxContentWidth: 640,
  maxDialogWidth: 420,
};

export const OPACITY = {pressed: 0.6, disabled: 0.45};
