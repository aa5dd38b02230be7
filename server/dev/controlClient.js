/** Calls one of the controls that startControlServer serves on `port`. */
export async function callRemoteControl(port, name, controlArguments) {
  const response = await fetch(`http://127.0.0.1:${port}/${name}`, {
    method: 'POST',
    body: JSON.stringify(controlArguments),
  });
  const { result, errorMessage } = await response.json();
  if (errorMessage !== undefined) throw new Error(`${name} failed: ${errorMessage}`);
  return result;
}
