// Stand-ins for native code that jest-expo does not cover.
require('react-native-gesture-handler/jestSetup');

// Without Nitro, MMKV keeps its values in memory.
jest.doMock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.doMock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.doMock('uniwind', () => ({ useCSSVariable: names => names.map(() => '#000000') }));
jest.doMock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.doMock('expo-font', () => ({ useFonts: () => [true, null] }));

// Nothing has a size here, so lists are told one.
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 100 }),
}));

jest.doMock('expo-video', () => {
  const { useState } = require('react');
  const createPlayer = setUp => {
    const player = {
      status: 'loading',
      play: jest.fn(),
      pause: jest.fn(),
      addListener: () => ({ remove() {} }),
    };
    setUp(player);
    return player;
  };
  return {
    VideoView: 'VideoView',
    useVideoPlayer: (source, setUp) => useState(() => createPlayer(setUp))[0],
  };
});

jest.doMock('@/engines/open', () => ({ openEngine: () => require('./model').engine }));
