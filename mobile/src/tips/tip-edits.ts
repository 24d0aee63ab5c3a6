import type { Place } from '@timeline/core/places/schemas';
import type { Venue } from '@timeline/core/tips/schemas';
import { useReachable } from '@/api/reachability';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { queueEdit } from '@/offline/edits';
import { newId } from '@/utils/new-id';

/** Confirms an edit, and says so if it has to wait for a connection. */
export const confirmEdit = (done: string): void =>
  useReachable.getState() ? toast.done(done) : toast.info(i18n.t('tips.form.queued'));

export function setShortlisted(placeId: string, venueName: string, shortlisted: boolean): void {
  queueEdit({ kind: 'shortlist', input: { placeId, venueName, shortlisted } }).catch(toast.error);
}

export function recommendToo(place: Place, { name, category }: Venue): void {
  const input = { placeId: place.id, venueName: name, category };
  queueEdit({ kind: 'saveTip', tipId: newId(), place, input }).then(
    () => confirmEdit(i18n.t('tips.venue.recommended')),
    toast.error,
  );
}
