import type { Alert, Announcement } from './schemas';

const TITLES_QUOTED = 2;
const SHOWN_SINGLY = 3;

/** Alerts grouped by the write that caused them. A batch is one person's. */
export function inBatches<Batched extends Pick<Alert, 'batchId'>>(alerts: Batched[]): Batched[][] {
  const batches = new Map<string, Batched[]>();
  for (const alert of alerts) {
    if (!batches.has(alert.batchId)) batches.set(alert.batchId, []);
    batches.get(alert.batchId)!.push(alert);
  }
  return [...batches.values()];
}

/** One notification for one or more alerts. */
export function announcementOf(alerts: Alert[]): Announcement {
  const { title, body, path } = alerts[0]!;
  const alertIds = alerts.map(({ id }) => id);
  if (alerts.length === 1) return { title, body, path, alertIds };
  const quoted = alerts
    .slice(0, TITLES_QUOTED)
    .map((alert) => (alert.type === 'ping' ? `${alert.title}: ${alert.body}` : alert.title));
  const rest = alerts.length - quoted.length;
  return {
    title: `${alerts.length} new ${alerts.every(({ type }) => type === 'crossing') ? 'crossings' : 'alerts'}`,
    body: [...quoted, ...(rest > 0 ? [`${rest} more`] : [])].join(' · '),
    path: alerts.every((alert) => alert.path === path) ? path : '/alerts',
    alertIds,
  };
}

/** What a device shows for alerts given newest first: one for each batch, oldest first, or one for all after a long absence. */
export function announcementsOf(alerts: Alert[]): Announcement[] {
  const batches = inBatches(alerts).reverse();
  return (batches.length > SHOWN_SINGLY ? [alerts] : batches).map(announcementOf);
}
