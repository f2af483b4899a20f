import NetInfo from '@react-native-community/netinfo';

// By default NetInfo polls a third-party address on iOS.
NetInfo.configure({reachabilityShouldRun: () => false});

export async function isOnline() {
  const {isConnected} = await NetInfo.fetch();
  // null means unknown, in which case the request itself decides.
  return isConnected !== false;
}
