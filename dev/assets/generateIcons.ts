/** Renders the icons of both native projects from assets/logo.svg. */
import {readFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {chromium} from '@playwright/test';
import {LIGHT_COLORS} from '../../styles/colors';
import {getChromiumLaunchOptions} from '../chromium';

interface Icon {
  path: string;
  sizePx: number;
  /** The logo's width as a fraction of the image's. */
  logoScale: number;
  css?: string;
  /** The App Store rejects an icon with an alpha channel. */
  isOpaque?: boolean;
}

const PROJECT_DIRECTORY = resolve(__dirname, '../..');
const IOS_ASSETS = 'ios/TallyCue/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';

/** A launcher shows the central 72 of an adaptive icon's 108 dp. */
const ADAPTIVE_SCALE = 72 / 108;
const WITHOUT_PLATE = 'rect:first-child {display: none}';
const MONOCHROME = `${WITHOUT_PLATE} rect {fill: white}`;

const {tallyUnknown, tallyUnknownStripe} = LIGHT_COLORS;
const TALLY_BACKGROUNDS = {
  program: LIGHT_COLORS.program,
  preview: LIGHT_COLORS.preview,
  off: LIGHT_COLORS.tallyOff,
  unknown: `repeating-linear-gradient(135deg, ${tallyUnknown} 0 24px, ${tallyUnknownStripe} 0 48px)`,
};

const ICONS: Icon[] = [
  {
    path: `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    sizePx: 1024,
    logoScale: 1,
    css: `div {background: ${LIGHT_COLORS.brand}}`,
    isOpaque: true,
  },
  {
    path: `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo.png`,
    sizePx: 360,
    logoScale: 1,
    css: WITHOUT_PLATE,
  },
  {path: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher.png`, sizePx: 192, logoScale: 0.875},
  {
    path: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_foreground.png`,
    sizePx: 432,
    logoScale: ADAPTIVE_SCALE,
    css: WITHOUT_PLATE,
  },
  {
    path: `${ANDROID_RESOURCES}/mipmap-xxxhdpi/ic_launcher_monochrome.png`,
    sizePx: 432,
    logoScale: ADAPTIVE_SCALE,
    css: MONOCHROME,
  },
  {
    path: `${ANDROID_RESOURCES}/drawable-xxxhdpi/ic_notification.png`,
    sizePx: 96,
    logoScale: 1.4,
    css: MONOCHROME,
  },
  ...Object.entries(TALLY_BACKGROUNDS).map(([tallyState, background]) => ({
    path: `${ANDROID_RESOURCES}/drawable-nodpi/tally_${tallyState}.png`,
    sizePx: 192,
    logoScale: 0,
    css: `div {background: ${background}}`,
  })),
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync(join(PROJECT_DIRECTORY, 'assets/logo.svg'), 'utf8');
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const {path, sizePx, logoScale, css = '', isOpaque} of ICONS) {
      await page.setViewportSize({width: sizePx, height: sizePx});
      await page.setContent(`<style>
        div {position: fixed; inset: 0}
        svg {width: 100%; height: 100%; scale: ${logoScale}}
        ${css}
      </style><div>${logo}</div>`);
      await page.screenshot({path: join(PROJECT_DIRECTORY, path), omitBackground: !isOpaque});
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
