import {DARK_COLORS, LIGHT_COLORS} from '../../../styles/colors';

const NEUTRAL_SURFACES = ['background', 'surface', 'control'];

const SURFACES_BY_TEXT_COLOR = {
  text: [...NEUTRAL_SURFACES, 'accentSurface', 'warningSurface', 'dangerSurface'],
  textMuted: NEUTRAL_SURFACES,
  accent: [...NEUTRAL_SURFACES, 'accentSurface'],
  warning: [...NEUTRAL_SURFACES, 'warningSurface'],
  danger: [...NEUTRAL_SURFACES, 'dangerSurface'],
  onHeader: ['header', 'brand'],
  onPrimary: ['primary', 'primaryPressed', 'program'],
  onProgram: ['program', 'primaryPressed'],
  onPreview: ['preview'],
  onTallyOff: ['tallyOff'],
  onTallyUnknown: ['tallyUnknown', 'tallyUnknownStripe'],
  onCall: ['call', 'callFlash'],
};

/** WCAG 2 relative luminance. */
function getLuminance(color) {
  const [red, green, blue] = [...Buffer.from(color.slice(1), 'hex')].map(byte => {
    const value = byte / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all text of the %s palette a contrast of 4.5', (_name, colors) => {
  const failingPairs = Object.entries(SURFACES_BY_TEXT_COLOR).flatMap(([text, surfaces]) =>
    surfaces
      .filter(surface => getContrastRatio(colors[text], colors[surface]) < 4.5)
      .map(surface => `${text} on ${surface}`),
  );

  expect(failingPairs).toEqual([]);
});
