/** The route that takes several reads in one request, in oRPC's batch format. */
export const BATCH_PATH = '/v1/batch';

export const MAX_BATCHED = 20;
