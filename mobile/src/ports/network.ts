/** `wifi` stands for every connection that is not cellular. */
export type Connectivity = 'offline' | 'cellular' | 'wifi';

export interface NetworkMonitor {
  getConnectivity: () => Promise<Connectivity>;
  addListener: (listener: (connectivity: Connectivity) => void) => void;
}
