/** Makes the next call of `object[methodName]` stay pending until the returned function resolves it. */
export function deferNextReply(object, methodName) {
  let resolveReply;
  const reply = new Promise((resolve) => {
    resolveReply = resolve;
  });
  jest.spyOn(object, methodName).mockReturnValueOnce(reply);
  return resolveReply;
}
