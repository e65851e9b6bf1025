import { memo, useInsertionEffect, useState, type ReactNode } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

type Handler = (...args: unknown[]) => unknown;

const HANDLER_NAME = /^on[A-Z]/;

interface HandlerProxies {
  /** Returns `props` with each handler replaced by its proxy. */
  stabilize<Props extends object>(props: Props): Props;
  /** Points the proxies at the handlers of `props`. */
  update(props: object): void;
}

function listHandlers(props: object): [name: string, handler: Handler][] {
  return Object.entries(props).filter(
    ([name, value]) => typeof value === 'function' && HANDLER_NAME.test(name),
  );
}

function createHandlerProxies(): HandlerProxies {
  const latest: Record<string, Handler> = {};
  const proxies: Record<string, Handler> = {};
  const getProxy = (name: string): Handler =>
    (proxies[name] ??= (...args) => latest[name]?.(...args));

  return {
    stabilize: (props) => ({
      ...props,
      ...Object.fromEntries(listHandlers(props).map(([name]) => [name, getProxy(name)])),
    }),
    update: (props) => Object.assign(latest, Object.fromEntries(listHandlers(props))),
  };
}

/**
 * Like `memo`, but a new function in an `on…` prop does not cause a render. Without it, a keystroke
 * in a form renders every control of the form. `Component` must not call a handler while rendering.
 */
export function memoWithStableHandlers<Props extends object>(
  Component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  // Without a comparison function, React 19.2 never updates a `useEffectEvent` inside `memo`.
  // The cast restores the props' type, which `memo` widens for a generic component.
  const Memoized = memo(Component, shallow) as typeof Component;
  return function WithStableHandlers(props: Props): ReactNode {
    const [proxies] = useState(createHandlerProxies);
    // An insertion effect runs before the effects of `Component`, which may call a handler.
    useInsertionEffect(() => {
      proxies.update(props);
    });
    return <Memoized {...proxies.stabilize(props)} />;
  };
}
