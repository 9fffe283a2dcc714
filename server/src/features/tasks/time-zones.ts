import { listTimeZones } from "@wiki/contract/tasks";
import { stagedOperation } from "../../core/operation.ts";
import { wholeList } from "../../core/paging.ts";

/** The server lists them because phones' JavaScript engine cannot. */
export const timeZonesOperation = stagedOperation(listTimeZones, "owner", async () => {
  const { getTimeZones } = await import("@vvo/tzdb");
  return wholeList(
    getTimeZones({ includeUtc: true }).map((zone) => ({
      id: zone.name,
      otherIds: zone.group,
      country: zone.countryName,
      cities: zone.mainCities.filter(Boolean),
      name: zone.alternativeName,
      offset: zone.currentTimeFormat.slice(0, "+01:00".length),
    })),
  );
});
