import {Platform} from 'react-native';
import Sound from 'react-native-sound';
import {CUE_NAMES, type SoundAdapter} from '../../../types/adapters/feedback';

export function createSoundAdapter(): SoundAdapter {
  // Plays while locked or muted, mixed with other audio. Android applies it only to later loads.
  Sound.setCategory('Playback', true);
  const directory = Platform.OS === 'android' ? 'asset:/sounds' : `${Sound.MAIN_BUNDLE}/sounds`;
  const sounds = new Map(CUE_NAMES.map(name => [name, new Sound(`cue_${name}.wav`, directory)]));
  let lastSound: Sound | undefined;

  return {
    playSound(cueName) {
      lastSound?.stop();
      lastSound = sounds.get(cueName);
      lastSound?.play();
    },
  };
}
