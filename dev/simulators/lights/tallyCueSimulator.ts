import {unescape} from 'node:querystring';
import {createBlinker, type LightSimulator} from './lightSimulator';

const REQUEST_LINE = /^TALLYCUE\/1 (?:PING ([\w-]{1,36})|CALL ([\w-]{1,36}) (\d+)(?: (\S+))?)\n$/;

export interface TallyCueSimulator extends LightSimulator {
  getLastCallerName(): string | null;
  /** Presses the light's button, which ends the last call and sends `DISMISSED`. */
  dismissCall(): void;
}

/** A home-made light. It follows docs/call-protocol.md and shares no code with the app's codec. */
export function createTallyCueSimulator(): TallyCueSimulator {
  const blinker = createBlinker('amber');
  const signalledCallIds = new Set<string>();
  let lastCall: {callerName: string | null; sendDismissed(): void} | null = null;

  function handleLine(line: string, sendReply: (bytes: Buffer) => void, copyCount: number): void {
    const [, pingId, callId, duration, encodedName] = REQUEST_LINE.exec(line) ?? [];
    if (callId && !signalledCallIds.has(callId)) {
      signalledCallIds.add(callId);
      blinker.startBlinking(Number(duration));
      lastCall = {
        callerName: encodedName ? unescape(encodedName) : null,
        sendDismissed() {
          for (let copyIndex = 0; copyIndex < copyCount; copyIndex++) {
            sendReply(Buffer.from(`TALLYCUE/1 DISMISSED ${callId}\n`));
          }
        },
      };
    }
    if (pingId || callId) {
      sendReply(Buffer.from(`TALLYCUE/1 ACK ${pingId ?? callId}\n`));
    }
  }

  return {
    handlers: {
      handleDatagram: (bytes, peer) =>
        handleLine(Buffer.from(bytes).toString(), peer.sendDatagram, 3),
      acceptTcpSocket(socket) {
        let partialLine = '';
        return {
          onData(chunk) {
            const lines = (partialLine + Buffer.from(chunk).toString()).split('\n');
            partialLine = lines.pop()!;
            lines.forEach(line => handleLine(`${line}\n`, socket.sendData, 1));
          },
          onClose() {},
        };
      },
    },
    getLampColor: () => blinker.getBlinkColor() ?? 'off',
    getCallCount: blinker.getCallCount,
    getLastCallerName: () => lastCall?.callerName ?? null,
    dismissCall() {
      blinker.stopBlinking();
      lastCall?.sendDismissed();
    },
  };
}
