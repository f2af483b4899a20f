import sources from '../../data/content/sources.json';

const TIMEOUT_MS = 8000;

const delay = (durationMs) =>
  new Promise((resolve) => setTimeout(resolve, durationMs));

/**
 * Stands in for NetInfo and Crossref. `response` is 'found', 'retracted', 'notFound',
 * 'timeout' or 'offline' (the connection drops during the request).
 */
export function createNetwork({
  isConnected = true,
  response = 'found',
  latencyMs = 600,
} = {}) {
  const network = {
    isConnected,
    response,
    requestedDois: [],
    isOnline: async () => network.isConnected,
    async verifyDoi(doi) {
      network.requestedDois.push(doi);
      await delay(network.response === 'timeout' ? TIMEOUT_MS : latencyMs);
      if (network.response === 'offline') {
        network.isConnected = false;
      }
      if (!['found', 'retracted'].includes(network.response)) {
        throw new Error(`Simulated Crossref response: ${network.response}`);
      }
      const {title, year} = sources.find((source) => source.doi === doi);
      return {title, year, isRetracted: network.response === 'retracted'};
    },
  };
  return network;
}
