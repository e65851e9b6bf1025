import { useEffect, useImperativeHandle, useState, type Ref } from 'react';
import type { Job, Outcome } from '@/device/engine/jobs';
import type { AppCalls } from '@/device/engine/phone/messages';

// Outside a release build, Expo asks the development server for the page's address.
jest.doMock('react-native/Libraries/Core/Devtools/getDevServer', () => ({
  default: () => ({ url: 'http://localhost:8081/' }),
}));

interface Props {
  onMessage(event: { nativeEvent: { data: string } }): void;
  onContentProcessDidTerminate(): void;
  onRenderProcessGone(): void;
}

/** No page runs here. Until a test says otherwise, it is a web view too old for the engine. */
export const webViews = {
  mounted: new Set<Props>(),
  answer: jest.fn(async (_job: Job, _id: number, _app: AppCalls): Promise<Outcome> => ({
    failure: { code: 'engine-failed', reason: 'SyntaxError' },
  })),
};

/** The page's end of Expo's bridge: it posts JSON, and is answered by injected scripts. */
function loadPage(props: Props) {
  const waiting = new Map<number, (reply: { result?: unknown; error?: unknown }) => void>();
  const call = (actionId: string | symbol, args: unknown[]) =>
    new Promise((resolve, reject) => {
      const uid = waiting.size;
      waiting.set(uid, ({ result, error }) => (error ? reject(error) : resolve(result)));
      const data = JSON.stringify({ type: '$$native_action', data: { uid, actionId, args } });
      props.onMessage({ nativeEvent: { data } });
    });
  const app = new Proxy({} as AppCalls, {
    get:
      (_, name) =>
      (...args: unknown[]) =>
        call(name, args),
  });

  async function serve() {
    for (;;) {
      const { id, job } = await app.nextJob();
      void webViews.answer(job, id, app).then((outcome) => app.finish(id, JSON.stringify(outcome)));
    }
  }

  return {
    mount() {
      webViews.mounted.add(props);
      void serve();
      return () => void webViews.mounted.delete(props);
    },

    injectJavaScript(script: string) {
      const { data } = JSON.parse(/\{"detail".*\}/.exec(script)![0]).detail;
      waiting.get(data.uid)?.(data);
    },
  };
}

export function WebView({ ref, ...props }: Props & { ref: Ref<unknown> }) {
  const [page] = useState(() => loadPage(props));
  useImperativeHandle(ref, () => page);
  useEffect(() => page.mount(), [page]);
  return null;
}
