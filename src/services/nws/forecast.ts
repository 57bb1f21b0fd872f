import type { Forecast, Site } from '../../lib/weather/model';
import { SourceError } from '../http';
import { isRefusal } from './ask';
import { parseGrid } from './parse/grid';
import { type NwsPlace, siteOf } from './place';

/** `onSite` hears the place's name and time zone even if the grid then fails. */
export async function loadForecast(
  place: NwsPlace,
  onSite: (site: Site) => void,
  signal: AbortSignal,
): Promise<Forecast> {
  const attempt = async (): Promise<Forecast> => {
    const site = await siteOf(place);
    onSite(site);
    if (site.gridPath === null) throw new SourceError('noGrid');
    return parseGrid(await place.ask(site.gridPath, signal));
  };
  try {
    return await attempt();
  } catch (error) {
    if (!isRefusal(error, 404)) throw error;
    // Cells move.
    place.facts.site = null;
    return attempt();
  }
}
