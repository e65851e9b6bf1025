import type { NotificationTap } from '@/model/ports/notifications';

const CHANNEL = 'notification-taps';

type Message = NotificationTap | 'listening' | 'received';

/** Hands a tap to the page. One that is still loading gets it as soon as it listens. */
export function sendTap(tap: NotificationTap): void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.onmessage = ({ data }: MessageEvent<Message>) => {
    if (data === 'listening') channel.postMessage(tap);
    if (data === 'received') channel.close();
  };
  channel.postMessage(tap);
}

export function listenForTaps(listener: (tap: NotificationTap) => void): () => void {
  const channel = new BroadcastChannel(CHANNEL);
  channel.onmessage = ({ data }: MessageEvent<Message>) => {
    if (typeof data === 'string') return;
    channel.postMessage('received');
    listener(data);
  };
  channel.postMessage('listening');
  return () => channel.close();
}
