export const roomOf = (person, kind, {id}) =>
  person.get(`/api/chat-rooms?kind=${kind}&refId=${id}`);

export const historyPath = room => `/api/chat-rooms/${room.id}/messages`;

export const bodiesOf = messages => messages.map(message => message.body);

/** Joins a room on a connected socket, which gains `say(body, clientId?)`. */
export async function enter(socket, room) {
  const {error} = await socket.emitWithAck('join', room.id);
  if (error) throw new Error(`Could not join: ${error.message}`);
  return Object.assign(socket, {
    say: (...args) => socket.emitWithAck('message', room.id, ...args),
  });
}
