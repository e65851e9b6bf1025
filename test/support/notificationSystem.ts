import { localMoment } from '@/model/calendar';

/** `limit` is the system's own; `capacity` is what its adapter tells the vault. */
const PLATFORMS = {
  ios: { limit: 64, capacity: 60 },
  android: { limit: 500, capacity: 400, hibernatesAfterDays: 90 },
  browser: undefined,
};

/** A stand-in for a platform's notifications. `port` is what the vault sees. */
export function notificationSystem(clock, platform = 'ios') {
  const limits = PLATFORMS[platform];
  const system = {
    permission: 'granted',
    /** What the owner says when asked. */
    answer: 'granted',
    timesAsked: 0,
    pending: new Map(),
    shown: [],
    /** iOS follows the wall clock across zones. Android keeps the instant. */
    momentOf: (alarm) => (platform === 'ios' ? localMoment(alarm.day, alarm.hour) : alarm.instant),
    /** What the system does by itself as time passes, with the app open or closed. */
    deliver() {
      for (const [id, alarm] of system.pending) {
        if (alarm.dead || alarm.instant - clock.now() > 2 * 86_400_000) continue;
        const at = system.momentOf(alarm);
        if (at > clock.now()) continue;
        system.pending.delete(id);
        if (system.permission === 'granted') system.shown.push({ ...alarm.content, at });
      }
    },
    /** Android still lists the alarms that a force-stop has killed. */
    loseAlarms() {
      if (platform === 'android') for (const alarm of system.pending.values()) alarm.dead = true;
      else system.pending.clear();
    },
    port: {
      prepare: async () => {},
      permission: async () => system.permission,
      async requestPermission() {
        system.timesAsked += 1;
        return (system.permission = system.answer);
      },
      async show(content) {
        system.pending.delete(content.id);
        system.shown.push({ ...content, at: clock.now(), byApp: true });
      },
      clear: async () => system.pending.clear(),
      onTap: () => () => {},
      queue: limits && {
        capacity: limits.capacity,
        hibernatesAfterDays: limits.hibernatesAfterDays,
        async arm(content, day, hour) {
          if (!system.pending.has(content.id) && system.pending.size >= limits.limit) {
            if (platform === 'android') throw new Error('Too many alarms');
            return content.id;
          }
          system.pending.set(content.id, { content, day, hour, instant: localMoment(day, hour) });
          return content.id;
        },
        disarm: async (id) => void system.pending.delete(id),
        armed: async () => [...system.pending.keys()],
      },
    },
  };
  return system;
}
