import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { t } from '../../i18n';
import type { DraftPhotos } from '../../services/backend/posts';
import { isPhotoAccessRefused, type Picked, pickPhotos } from '../../services/photos/pick';

export type PhotoDraft = {
  photos: DraftPhotos;
  max: number;
  room: number;
  isChanged: boolean;
  isRefused: boolean;
  isPicking: boolean;
  problem: string | undefined;
  pick: () => void;
  remove: (address: string) => void;
};

function problemWith(picked: Picked | undefined): string | undefined {
  if (picked?.unreadable) return t('photos.unreadable', { count: picked.unreadable });
  return picked?.leftOut ? t('photos.tooMany') : undefined;
}

/** A form's photos. Each is stripped as it is picked, so that a retry sends the same bytes. */
export function usePhotoDraft(savedUrls: string[], max: number): PhotoDraft {
  const [removed, setRemoved] = useState<string[]>([]);
  const [picked, setPicked] = useState<string[]>([]);
  const remaining = (addresses: string[]): string[] => addresses.filter((address) => !removed.includes(address));
  const photos = { kept: remaining(savedUrls), added: remaining(picked) };
  const room = max - photos.kept.length - photos.added.length;
  const refusal = useQuery({ queryKey: ['photoAccessRefused'], queryFn: isPhotoAccessRefused, gcTime: 0 });
  const picking = useMutation({
    mutationFn: pickPhotos,
    onSuccess: ({ uris }) => setPicked((earlier) => [...earlier, ...uris]),
    onSettled: () => refusal.refetch(),
  });
  return {
    photos,
    max,
    room,
    isChanged: photos.added.length > 0 || photos.kept.length < savedUrls.length,
    isRefused: refusal.data === true,
    isPicking: picking.isPending,
    problem: picking.isError ? t('photos.unreadable', { count: 1 }) : problemWith(picking.data),
    pick: () => picking.mutate(room),
    remove: (address) => setRemoved((earlier) => [...earlier, address]),
  };
}
