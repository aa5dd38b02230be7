// The server's side of SignalR's JSON hub protocol, for a hub that only pushes:
// https://github.com/dotnet/aspnetcore/blob/main/src/SignalR/docs/specs/HubProtocol.md

const RECORD_SEPARATOR = '\u001e';
const MESSAGE_TYPES = { invocation: 1, ping: 6, close: 7 };
const SUPPORTED_VERSIONS = [1, 2];

function encodeRecord(message) {
  return JSON.stringify(message) + RECORD_SEPARATOR;
}

export const HANDSHAKE_ACCEPTED = encodeRecord({});
export const HANDSHAKE_REFUSED = encodeRecord({ error: 'Expected a JSON protocol handshake' });
export const PING = encodeRecord({ type: MESSAGE_TYPES.ping });

export function encodeInvocation(target, argument) {
  return encodeRecord({ type: MESSAGE_TYPES.invocation, target, arguments: [argument] });
}

export function encodeClose({ allowReconnect }) {
  return encodeRecord({ type: MESSAGE_TYPES.close, allowReconnect });
}

export function isValidHandshake(text) {
  try {
    const { protocol, version } = JSON.parse(text.split(RECORD_SEPARATOR)[0]);
    return protocol === 'json' && SUPPORTED_VERSIONS.includes(version);
  } catch {
    return false;
  }
}
