/** Concatenates the rows of the requests that succeed. Rejects only when all of them fail. */
export async function mergeResults<Row>(requests: Promise<Row[]>[]): Promise<Row[]> {
  const results = await Promise.allSettled(requests);
  const failures = results.filter((result) => result.status === "rejected");
  if (failures[0] && failures.length === results.length) throw failures[0].reason;
  return results.flatMap((result) => (result.status === "fulfilled" ? result.value : []));
}
