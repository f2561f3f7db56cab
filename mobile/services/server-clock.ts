/** The server's time as this phone knows it. A phone's own clock may be minutes or days out. */
export class ServerClock {
  constructor(public offset = 0) {}

  now = (): number => Date.now() + this.offset;

  /**
   * The server stamped its reply at some point between the two phone times. An offset that
   * fits that range is kept, so that one slow reply does not spoil what a quick one taught.
   */
  observe(serverTime: number, sentAt: number, receivedAt: number): void {
    const [least, most] = [serverTime - receivedAt, serverTime - sentAt];
    if (this.offset < least || this.offset > most) this.offset = least;
  }
}
