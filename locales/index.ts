import deCapture from './de/capture.json';
import deCore from './de/core.json';
import deLights from './de/lights.json';
import dePlatforms from './de/platforms.json';
import deStream from './de/stream.json';
import deTally from './de/tally.json';
import enCapture from './en/capture.json';
import enCore from './en/core.json';
import enLights from './en/lights.json';
import enPlatforms from './en/platforms.json';
import enStream from './en/stream.json';
import enTally from './en/tally.json';

const en = {
  ...enCore,
  ...enStream,
  ...enLights,
  ...enTally,
  ...enPlatforms,
  ...enCapture,
  errors: {
    ...enCore.errors,
    ...enStream.errors,
    ...enLights.errors,
    ...enTally.errors,
    ...enPlatforms.errors,
    ...enCapture.errors,
  },
};

const de: Translations = {
  ...deCore,
  ...deStream,
  ...deLights,
  ...deTally,
  ...dePlatforms,
  ...deCapture,
  errors: {
    ...deCore.errors,
    ...deStream.errors,
    ...deLights.errors,
    ...deTally.errors,
    ...dePlatforms.errors,
    ...deCapture.errors,
  },
};

export type Translations = typeof en;

export const TRANSLATIONS = {en, de};
