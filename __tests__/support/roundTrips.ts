/** Notes each request's round trip: one more than that of the last reply to have come when it was sent. */
export function countingTrips(access) {
  const trips = [];
  let answered = 0;
  async function fetch(url, init) {
    const trip = answered + 1;
    trips.push(trip);
    const response = await access.fetch(url, init);
    answered = Math.max(answered, trip);
    return response;
  }
  return { access: { ...access, fetch }, trips };
}
