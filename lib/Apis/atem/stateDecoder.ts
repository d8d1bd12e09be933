import type {AtemState} from './atemState';
import {forEachCommand} from './commandFraming';
import {OUTPUT_DECODERS} from './outputDecoders';
import {SWITCHING_DECODERS} from './switchingDecoders';

const DECODER_BY_NAME = new Map(Object.entries({...SWITCHING_DECODERS, ...OUTPUT_DECODERS}));

/** Applies the commands of one packet to `state`. Unknown and truncated commands are skipped. */
export function applyPayload(state: AtemState, payload: Uint8Array): void {
  forEachCommand(payload, (name, body) => {
    const decoder = DECODER_BY_NAME.get(name);
    if (decoder && body.byteLength >= decoder.minSize) {
      Object.assign(state, decoder.decodeBody(body, state));
    }
  });
}
