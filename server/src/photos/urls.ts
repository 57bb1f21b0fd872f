import { pathTo, ROUTES } from '@paddling/contract';

export function photoUrl(id: string): string {
  return pathTo(ROUTES.photo, id);
}
