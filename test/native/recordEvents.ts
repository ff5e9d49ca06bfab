/** Returns an array that receives [name, ...arguments] for each of the named events of source. */
export function recordEvents(source, names) {
  const events = [];
  for (const name of names) {
    source.on(name, (...eventArguments) => events.push([name, ...eventArguments]));
  }
  return events;
}
