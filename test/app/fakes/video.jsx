import { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

/**
 * `props` holds the mounted player's props, or null, so a test raises an event
 * with `act(() => video.props.onEnd())`. `controls` records calls on its ref.
 */
export function createFakeVideo() {
  function FakeVideoView({ ref, ...props }) {
    useImperativeHandle(ref, () => video.controls);
    useLayoutEffect(() => {
      video.props = props;
      return () => {
        video.props = null;
      };
    });
    return <View testID="video" style={props.style} />;
  }

  const video = {
    props: null,
    controls: {
      seek: jest.fn(),
      play: jest.fn(),
      pause: jest.fn(),
      enterPictureInPicture: jest.fn(),
    },
    View: FakeVideoView,
    AirPlayButton: null,
    capabilities: async () => ({
      containers: ['mp4'],
      video: [{ codec: 'h264', maxBitDepth: 8 }],
      audio: ['aac', 'mp3'],
      hdr: [],
    }),
  };
  return video;
}
