import { NativeModules, Platform } from 'react-native';

// What each system's player reads by itself, whatever decoders the phone has.
const PLAYERS = {
  ios: {
    containers: ['mp4', 'mp3', 'flac', 'wav', 'aac', 'aiff'],
    audio: ['pcm_s16le', 'pcm_s24le', 'pcm_s16be', 'pcm_s24be'],
  },
  android: {
    containers: ['mp4', 'mkv', 'webm', 'mp3', 'flac', 'ogg', 'wav', 'aac'],
    audio: ['pcm_s16le', 'pcm_s24le'],
  },
};

/** What this phone plays. The app's own native module asks its decoders. */
export async function videoCapabilities() {
  const player = PLAYERS[Platform.OS];
  const { video, audio, hdr } = await NativeModules.PorchlightDecoders.list();
  return {
    containers: player.containers,
    video,
    audio: [...audio, ...player.audio],
    hdr,
  };
}
