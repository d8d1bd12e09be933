import {buildDatagram, Flag} from '../../../dev/simulators/atem/datagrams';
import {decodePacket, EMPTY_PAYLOAD} from '../../../lib/Apis/atem/packet';
import {createReliableSender} from '../../../lib/Apis/atem/reliableSender';
import {createReorderBuffer} from '../../../lib/Apis/atem/reorderBuffer';
import {createRetransmissionTimeout} from '../../../lib/Apis/atem/retransmissionTimeout';

it('retransmits and acknowledges across the wrap, reading a request for 0x8000 as 0', async () => {
  const sentIds = [];
  const sender = createReliableSender({
    timeout: createRetransmissionTimeout(),
    getTimeMs: () => 0,
    transmitPacket: (_flags, {packetId}) => sentIds.push(packetId),
    onExpiry: () => {},
  });
  for (let packetId = 1; packetId < 0x7fff; packetId++) {
    sender.sendPayload(EMPTY_PAYLOAD);
    sender.handleAck(packetId);
  }
  sentIds.length = 0;
  const request = decodePacket(buildDatagram(Flag.resendRequest, 0x8001, {resendId: 0x8000}));

  const deliveries = Array.from({length: 3}, () => sender.sendPayload(EMPTY_PAYLOAD));
  sender.handleRetransmitRequest(request.retransmitFromId);
  sender.handleAck(0);
  sender.rejectPendingPackets();

  expect(sentIds).toEqual([0x7fff, 0, 1, 0, 1]);
  const results = await Promise.allSettled(deliveries);
  expect(results.map(({status}) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
});

it('reorders and discards duplicates across the wrap', () => {
  const buffer = createReorderBuffer();
  for (let packetId = 1; packetId < 0x7fff; packetId++) {
    buffer.addPacket(packetId, EMPTY_PAYLOAD);
  }
  const [first, second, third] = [1, 2, 3].map(value => Uint8Array.of(value));

  expect(buffer.addPacket(1, third)).toEqual([]);
  expect(buffer.addPacket(0, second)).toEqual([]);
  expect(buffer.getLastInOrderId()).toBe(0x7ffe);
  expect(buffer.addPacket(0x7fff, first)).toEqual([first, second, third]);
  expect(buffer.addPacket(0x7fff, first)).toEqual([]);
  expect([buffer.getLastInOrderId(), buffer.hasGap()]).toEqual([1, false]);
});
