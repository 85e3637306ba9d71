declare module '@msimerson/stun' {
  interface StunMessage {
    type: number;
    transactionId: Buffer;
  }

  interface OutgoingStunMessage extends StunMessage {
    addXorAddress(address: string, port: number): void;
    toBuffer(): Buffer;
  }

  const stun: {
    constants: { STUN_BINDING_REQUEST: number; STUN_BINDING_RESPONSE: number };
    createMessage(type: number, transactionId?: Buffer): OutgoingStunMessage;
    decode(packet: Buffer): StunMessage & { getXorAddress(): { address: string; port: number } };
  };
  export default stun;
}
