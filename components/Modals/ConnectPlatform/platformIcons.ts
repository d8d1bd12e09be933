import {faTwitch} from '@fortawesome/free-brands-svg-icons/faTwitch';
import {faYoutube} from '@fortawesome/free-brands-svg-icons/faYoutube';

export const PLATFORM_ICONS = {youtube: faYoutube, twitch: faTwitch};
