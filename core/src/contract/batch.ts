/** The route that takes several reads in one request, in oRPC's batch format. */
export const BATCH_PATH = '/v1/batch';

export const MOST_BATCHED = 20;
