/** Lists one page: by distance from `lat` and `lng`, or else by name within `region`. */
export async function searchPartners(repositories, { lat, lng, region, limit, offset, ...filter }) {
  // One extra row shows whether another page follows.
  const page = { limit: limit + 1, offset };
  const partners = region
    ? await repositories.partners.listByRegion(region, filter, page)
    : (await repositories.partners.listNearest({ lat, lng }, filter, page)).map(roundDistance);
  return { partners: partners.slice(0, limit), hasMore: partners.length > limit };
}

function roundDistance(partner) {
  return { ...partner, distanceMeters: Math.round(partner.distanceMeters) };
}
