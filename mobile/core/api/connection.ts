import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { endpoints, SECOND } from '@yuzhny-stol/contract';
import { http } from './http';

const ASK_AGAIN_AFTER = 3 * SECOND;

/** A Wi-Fi login page answers 200 too, so only our own words count. */
async function serverAnswers(): Promise<boolean> {
  const reply = await http.get(endpoints.health.path).catch(() => null);
  if (!reply) return false;
  return reply.status === 429 || endpoints.health.response.safeParse(reply.data).success;
}

/**
 * "Online" means that our server answers. The system only says when to ask: its own verdict comes
 * from a probe of another host, which a network may block while it lets us through, or the reverse.
 */
export function watchConnection(): void {
  let asked = 0;
  let lastHeard = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function ask(): Promise<void> {
    const question = ++asked;
    const online = await serverAnswers();
    if (question < lastHeard) return;
    lastHeard = question;
    onlineManager.setOnline(online);
    clearTimeout(retry);
    if (!online) retry = setTimeout(ask, ASK_AGAIN_AFTER);
  }

  NetInfo.configure({ reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => NetInfo.addEventListener(() => void ask()));
}

/** Asks now, without waiting for the next check. */
export function recheckConnection(): void {
  void NetInfo.refresh();
}
