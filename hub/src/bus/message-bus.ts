export type BusListener = (message: unknown) => void;
export type Unsubscribe = () => void;

/** At-most-once delivery of JSON values between the instances of a hub. */
export interface MessageBus {
  /** Resolves to false when no instance is subscribed to `channel`. */
  publish(channel: string, message: unknown): Promise<boolean>;
  /** Every message that is published after this resolves reaches `listener`. */
  subscribe(channel: string, listener: BusListener): Promise<Unsubscribe>;
  hasSubscriber(channel: string): Promise<boolean>;
}
