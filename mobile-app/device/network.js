import NetInfo from '@react-native-community/netinfo';

// Left on, the reachability check would poll a Google server from iPhones.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  httpAdapter: 'xhr',

  openSocket: (url) => new WebSocket(url),

  /** Calls back on losing, gaining or switching networks. NetInfo also reports signal strength. */
  onChange(listener) {
    let previous;
    return NetInfo.addEventListener(({ isConnected, type }) => {
      const link = isConnected ? type : null;
      if (previous !== undefined && link !== previous) listener(link !== null);
      previous = link;
    });
  },
};
