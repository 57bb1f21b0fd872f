import type { Gauge, WaterReport } from '../../lib/water/report';
import type { UsgsSession } from './session';

/** The surface gauges that have fresh readings. If their names fail, `report` gets them unnamed, and this rejects. */
export async function loadWater(usgs: UsgsSession, report: (partial: WaterReport) => void): Promise<WaterReport> {
  const gauges = await usgs.gauges();
  const sites = await usgs.sites().catch((error: unknown) => {
    report({ gauges });
    throw error;
  });
  const isWell = ({ id }: Gauge): boolean => sites.get(id)?.isSurface === false;
  return {
    gauges: gauges
      .filter((gauge) => !isWell(gauge))
      .map((gauge) => ({ ...gauge, name: sites.get(gauge.id)?.name ?? null })),
    wells: gauges.filter(isWell).map(({ id, point, miles }) => ({ id, point, miles })),
  };
}
