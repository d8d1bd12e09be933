import type {AtemButtons, AtemStore} from './deviceBehaviour';
import type {AtemDeviceState} from './deviceState';
import {buildDuration, buildStateChanges, buildStreamSettings} from './stateCommands';

const DVE_STYLE_INDEX = 3;

export interface ClientCommand {
  name: string;
  body: Buffer;
}

/** `runCommand` can return commands for the sender alone. `meOffset` locates the M/E index. */
interface CommandHandler {
  size: number;
  meOffset?: number;
  runCommand(body: Buffer): Buffer[] | void;
}

export function splitCommands(payload: Buffer): ClientCommand[] {
  const size = payload.length >= 8 ? payload.readUInt16BE() : 0;
  if (size < 8 || size > payload.length) {
    return [];
  }
  const command = {name: payload.toString('latin1', 4, 8), body: payload.subarray(8, size)};
  return [command, ...splitCommands(payload.subarray(size))];
}

function readStreamSettings(body: Buffer, maxKeyBytes: number): Partial<AtemDeviceState> {
  const readText = (offset: number, size: number): string =>
    body.toString('utf8', offset, offset + size).split('\0')[0];
  const mask = body[0];
  return {
    ...(mask & 0x01 && {serviceName: readText(1, 64)}),
    ...(mask & 0x02 && {serverUrl: readText(65, 512)}),
    ...(mask & 0x04 && {streamKey: readText(577, maxKeyBytes)}),
    ...(mask & 0x08 && {bitrates: [body.readUInt32BE(1092), body.readUInt32BE(1096)]}),
  };
}

/** The returned function ignores a command with an unknown name, a wrong size or another M/E. */
export function createCommandRunner(
  store: AtemStore,
  buttons: AtemButtons,
): (command: ClientCommand) => Buffer[] {
  const {getState, setState} = store;

  function setStyle([mask, , styleIndex]: Buffer): void {
    const isRefused = styleIndex === DVE_STYLE_INDEX && getState().refusesDveStyle;
    if (mask & 0x01 && styleIndex <= DVE_STYLE_INDEX && !isRefused) {
      setState({styleIndex});
    }
  }

  /** The rate follows the M/E index. The mask, if the command has one, ends before that index. */
  function createRateHandler(styleIndex: number, size: number, meOffset: number): CommandHandler {
    const runCommand = (body: Buffer): void => {
      const frameCount = body[meOffset + 1];
      if ((meOffset === 0 || body[meOffset - 1] & 0x01) && frameCount >= 1 && frameCount <= 250) {
        setState({frameCounts: getState().frameCounts.with(styleIndex, frameCount)});
      }
    };
    return {size, meOffset, runCommand};
  }

  function setStreamSettings(body: Buffer): Buffer[] {
    const previous = getState();
    if (previous.hasEncoder && !previous.ignoresStreamSettings) {
      setState(readStreamSettings(body, previous.maxKeyBytes));
    }
    const isUnchanged = buildStateChanges(getState(), previous).length === 0;
    const sendsEcho = isUnchanged && previous.hasEncoder && previous.echoesUnchangedSettings;
    return sendsEcho ? buildStreamSettings(previous) : [];
  }

  const handlerByName: Record<string, CommandHandler | undefined> = {
    CPgI: {size: 4, meOffset: 0, runCommand: body => buttons.pressProgram(body.readUInt16BE(2))},
    CPvI: {size: 4, meOffset: 0, runCommand: body => buttons.pressPreview(body.readUInt16BE(2))},
    DCut: {size: 4, meOffset: 0, runCommand: buttons.pressCut},
    DAut: {size: 4, meOffset: 0, runCommand: buttons.pressAuto},
    CKOn: {size: 4, meOffset: 0, runCommand: body => buttons.setKeyerOnAir(body[1], body[2] === 1)},
    CTTp: {size: 4, meOffset: 1, runCommand: setStyle},
    CTMx: createRateHandler(0, 4, 0),
    CTDp: createRateHandler(1, 8, 1),
    CTWp: createRateHandler(2, 20, 2),
    CTDv: createRateHandler(DVE_STYLE_INDEX, 20, 2),
    CRSS: {size: 1100, runCommand: setStreamSettings},
    StrR: {size: 4, runCommand: body => (body[0] ? buttons.pressOnAir() : buttons.pressOff())},
    RcTM: {
      size: 4,
      runCommand: body => (body[0] ? buttons.pressRecord() : buttons.pressStopRecording()),
    },
    SRDR: {size: 0, runCommand: () => [buildDuration('SRST', getState().streamSeconds)]},
    RMDR: {size: 0, runCommand: () => [buildDuration('RTMR', getState().recordingSeconds)]},
  };

  return ({name, body}) => {
    const handler = handlerByName[name];
    const isValid =
      handler?.size === body.length && (handler.meOffset === undefined || !body[handler.meOffset]);
    return (isValid && handler.runCommand(body)) || [];
  };
}
