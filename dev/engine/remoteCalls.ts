// Calls the methods of an object that lives in a worker or an AudioWorklet.

type Port = Pick<MessagePort, 'postMessage'> & { onmessage: ((event: MessageEvent) => void) | null };

export type RemoteCall<Target> = <Name extends keyof Target>(
  name: Name,
  ...args: Target[Name] extends (...args: infer Args) => unknown ? Args : never
) => Promise<Target[Name] extends (...args: never[]) => infer Result ? Result : never>;

export function serveCalls(port: Port, target: object): void {
  const methods = target as Record<string, (...args: unknown[]) => unknown>;
  port.onmessage = ({ data: { name, args } }) => {
    try {
      port.postMessage({ result: methods[name](...args) });
    } catch (error) {
      port.postMessage({ errorMessage: String(error) });
    }
  };
}

/** The server answers in order, so each answer settles the oldest pending call. */
export function createRemoteCall<Target>(port: Port): RemoteCall<Target> {
  const pendingCalls: { resolve: (result: never) => void; reject: (error: Error) => void }[] = [];
  port.onmessage = ({ data: { result, errorMessage } }) => {
    const pendingCall = pendingCalls.shift();
    if (errorMessage === undefined) pendingCall?.resolve(result as never);
    else pendingCall?.reject(new Error(errorMessage));
  };
  return (name, ...args) =>
    new Promise<never>((resolve, reject) => {
      pendingCalls.push({ resolve, reject });
      port.postMessage({ name, args });
    });
}
