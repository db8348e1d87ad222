export interface LanServices {
  /** The addresses worth searching. Empty when the device is on no local network. */
  lanHosts(): Promise<string[]>;
}
